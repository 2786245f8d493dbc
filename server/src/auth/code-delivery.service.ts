import { Injectable, Optional } from '@nestjs/common';
import { ProblemError } from '../http/problem.js';
import { AppLogger } from '../logging/app-logger.js';
import { MailSender } from '../mail/mail-sender.js';
import type { Identity } from './identity.js';
import { CODE_LIFETIME_MINUTES } from './one-time-codes.service.js';
import { SmsSender } from './sms-sender.js';

@Injectable()
export class CodeDeliveryService {
  constructor(
    private readonly mailSender: MailSender,
    private readonly logger: AppLogger,
    @Optional() private readonly smsSender?: SmsSender,
  ) {}

  canSendSms(): boolean {
    return this.smsSender !== undefined;
  }

  async deliverCode({ kind, target }: Identity, code: string): Promise<void> {
    const subject = `${code} is your Tenora code`;
    const text = `${subject}. It expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
    try {
      if (kind === 'email') await this.mailSender.sendMail(target, subject, text);
      else await this.smsSender?.send(target, text);
    } catch (error) {
      this.logger.logError(error, 'code delivery failed', { kind });
      throw new ProblemError(
        'code_delivery_failed',
        `The ${kind} provider did not accept the message`,
      );
    }
  }
}
