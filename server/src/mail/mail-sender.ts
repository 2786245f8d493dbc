import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Config } from '../config/config.js';

/** Below the app's 15-second request timeout, so that users see the delivery error. */
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailSender {
  private readonly transport = createTransport({
    url: this.config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  constructor(private readonly config: Config) {}

  /** Sends plain text only, so users' text in `subject` or `text` is never interpreted as markup. */
  async sendMail(address: string, subject: string, text: string): Promise<void> {
    await this.transport.sendMail({
      from: this.config.mailFrom,
      to: { name: '', address },
      subject,
      text,
    });
  }
}
