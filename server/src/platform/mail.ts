import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import { SECOND } from './clock';
import { OperatorError, type Settings } from './settings';

const PATIENCE_MS = 15 * SECOND;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Mailer {
  /** False after a failure, which it has logged. */
  send(mail: { to: string; subject: string; text: string }): Promise<boolean>;
}

/** Sends through the operator's own SMTP server. Null when none is set. */
export function createMailer({ SMTP_URL: url, MAIL_FROM: from }: Settings, log: Logger): Mailer | null {
  if (!url) return null;
  if (!from) throw new OperatorError('SMTP_URL needs MAIL_FROM, the address that mail comes from.');
  const staysHere = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  const transport = createTransport({
    url,
    // A reset code is as good as a password, so it leaves this machine only encrypted.
    requireTLS: !staysHere,
    // A local relay's certificate is rarely made out to localhost.
    ignoreTLS: staysHere,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    send: (mail) =>
      transport.sendMail({ from, ...mail }).then(
        () => true,
        ({ code, responseCode, message }: Error & { code?: string; responseCode?: number }) => {
          // A mail server's reply often quotes the recipient.
          log.error(
            { code, responseCode, reason: message.replace(/\S+@\S+/g, '[address]') },
            'Mail was not sent',
          );
          return false;
        },
      ),
  };
}
