import nodemailer from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Below the app's 15 s request timeout, so that the app receives the error response. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transportUrl = new URL(smtpUrl);
  for (const optionName of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    transportUrl.searchParams.set(optionName, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(transportUrl.href);

  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
