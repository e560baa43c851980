import { createTransport } from 'nodemailer';
import type { Config } from './config.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

const smtpTimeoutMs = 5_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from: mailFrom, ...message });
    },
  };
}
