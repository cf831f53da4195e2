import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the message was accepted, so that its job is retried. */
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
