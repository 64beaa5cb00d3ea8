import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Mail {
  to: string[];
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(tls?: { cert: Buffer; key: Buffer }) {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
        done();
      }, done);
    },
  });
  // A client that refuses the certificate just hangs up.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    /** The six digits in the subject of the latest mail to this address. */
    codeFor: (email: string) =>
      mails.findLast(({ to }) => to.includes(email))?.subject.match(/\d{6}/)?.[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
