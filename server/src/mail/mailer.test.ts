import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../testing/inbox';
import { smtpOptions } from './mailer';

test('a mail server on another machine that offers no TLS is sent nothing', async () => {
  const inbox = await startInbox();
  onTestFinished(() => inbox.close());
  const { port } = new URL(inbox.url);
  const options = smtpOptions(`smtp://mail.example:${port}?requireTLS=false&ignoreTLS=true`);
  // The settings made for that machine, with the connection kept on this one.
  const transport = createTransport({ ...options, host: '127.0.0.1' });
  const mail = { from: 'app@example.com', to: 'ann@example.com', subject: '123456' };
  await expect(transport.sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' });
  expect(inbox.mails).toEqual([]);
});

test('an address gives its credentials and usual port, and cannot switch verification off', () => {
  expect(
    smtpOptions('smtps://ann%40example.com:p%2Fw@mail.example?tls.rejectUnauthorized=false'),
  ).toMatchObject({
    host: 'mail.example',
    port: 465,
    secure: true,
    auth: { user: 'ann@example.com', pass: 'p/w' },
    tls: { rejectUnauthorized: true },
  });
});
