import { createSmtpTransport } from './createSmtpTransport';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message. */
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createSmtpTransport(smtpUrl);

  return {
    async send(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
