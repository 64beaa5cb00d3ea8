import { isLoopback } from '@pouch/shared/hosts';
import { createTransport } from 'nodemailer';
import type { Config } from '../config/config';

// Short enough that the app hears of a failure before its own request times out.
const TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Takes the address apart itself: nodemailer would let its query switch verification off. */
export function smtpOptions(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const secure = protocol === 'smtps:';
  const staysOnMachine = isLoopback(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !staysOnMachine,
    ignoreTLS: staysOnMachine,
    tls: { rejectUnauthorized: true, minVersion: 'TLSv1.2' as const },
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export async function sendMail({ smtpUrl, mailFrom }: Config, mail: Mail) {
  // Only a local server starts without SMTP_URL.
  if (!smtpUrl) return console.log(`Mail to ${mail.to}: ${mail.subject}`);
  await createTransport(smtpOptions(smtpUrl)).sendMail({ ...mail, from: mailFrom });
}
