import { Injectable } from '@nestjs/common';
import { AppLogger } from '../logging/app-logger.js';
import { EmailAddressesRepository } from './email-addresses.repository.js';
import { MailSender } from './mail-sender.js';

export interface UserMail {
  userId: string;
  subject: string;
  text: string;
}

/** Sends mail by user id, so that callers never see an address. */
@Injectable()
export class UserMailService {
  constructor(
    private readonly addresses: EmailAddressesRepository,
    private readonly mailSender: MailSender,
    private readonly logger: AppLogger,
  ) {}

  /** Skips users without an address. A failed delivery is logged and does not stop the others. */
  async sendMails(mails: UserMail[]): Promise<void> {
    const addresses = await this.addresses.findAddressesByUserId(mails.map(({ userId }) => userId));
    await Promise.all(
      mails.map(async ({ userId, subject, text }) => {
        const address = addresses.get(userId);
        if (!address) return;
        try {
          await this.mailSender.sendBulkMail(address, subject, text);
        } catch (error) {
          this.logger.logError(error, 'mail delivery failed', { userId });
        }
      }),
    );
  }
}
