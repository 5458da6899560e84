import { createTransport } from 'nodemailer';

import { createUnavailableError } from '../http/HttpError';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;
const IMPLICIT_TLS_PORT = 465;

interface SmtpSettings {
  host: string;
  port: number;
  /** Sending fails unless the connection is encrypted. */
  requireTls: boolean;
  user?: string;
  password?: string;
  from: string;
}

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const transport = createTransport({
    host: settings.host,
    port: settings.port,
    secure: settings.port === IMPLICIT_TLS_PORT,
    requireTLS: settings.requireTls,
    auth: settings.user ? { user: settings.user, pass: settings.password } : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: settings.from });
      } catch (error) {
        throw createUnavailableError('The SMTP server did not accept the message', error);
      }
    },
  };
}
