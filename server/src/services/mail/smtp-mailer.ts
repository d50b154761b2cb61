import { MINUTE_MS, SECOND_MS } from '@doorproof/domain';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/;

/** Mail carries sign-in codes, so it leaves this machine only under TLS. */
export function smtpConnection(smtpUrl: string) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const staysHere = LOOPBACK.test(host);
  return {
    host,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !staysHere,
    ignoreTLS: staysHere,
    auth: username
      ? {
          user: decodeURIComponent(username),
          pass: decodeURIComponent(password),
        }
      : undefined,
  };
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    ...smtpConnection(smtpUrl),
    connectionTimeout: 15 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: MINUTE_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
