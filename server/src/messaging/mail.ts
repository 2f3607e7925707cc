import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer; contentDisposition: 'inline' }[];
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function smtpMail(url: string, from: string): MailSender {
  // Nodemailer reads a URL's options from its query, and ignores any given beside it.
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(option)) address.searchParams.set(option, `${SMTP_TIMEOUT_MS}`);
  }
  const transport = createTransport(address.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
