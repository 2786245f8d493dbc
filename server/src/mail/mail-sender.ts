import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { Config } from '../config/config.js';

/** Below the app's 15-second request timeout, so that users see the delivery error. */
const SMTP_TIMEOUT_MS = 8000;
const BULK_CONNECTION_COUNT = 3;

@Injectable()
export class MailSender implements OnApplicationShutdown {
  private readonly transportOptions = {
    url: this.config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };

  private readonly transport = createTransport(this.transportOptions);

  private readonly bulkTransport = createTransport({
    ...this.transportOptions,
    pool: true,
    maxConnections: BULK_CONNECTION_COUNT,
    // A mail whose connection closed may have been accepted, so a requeue could send it twice.
    maxRequeues: 0,
  });

  constructor(private readonly config: Config) {}

  async sendMail(address: string, subject: string, text: string): Promise<void> {
    await this.transport.sendMail(this.buildMessage(address, subject, text));
  }

  /** Queues on a few connections of its own, so that sign-in codes never wait behind a batch. */
  async sendBulkMail(address: string, subject: string, text: string): Promise<void> {
    await this.bulkTransport.sendMail(this.buildMessage(address, subject, text));
  }

  onApplicationShutdown(): void {
    this.bulkTransport.close();
  }

  /** Plain text only, so users' text in `subject` or `text` is never interpreted as markup. */
  private buildMessage(address: string, subject: string, text: string): SendMailOptions {
    return { from: this.config.mailFrom, to: { name: '', address }, subject, text };
  }
}
