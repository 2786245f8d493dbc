import { Injectable, type OnModuleInit } from '@nestjs/common';
import { TransactionManager } from '../database/transaction-manager.js';
import { JobScheduler } from '../jobs/job-scheduler.js';
import { type UserMail, UserMailService } from '../mail/user-mail.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { Clock } from '../time/clock.js';
import {
  getBookingWindow,
  getCardWindows,
  isSendingTime,
  type Reminder,
  toBookingReminder,
  toCardReminder,
} from './reminder-rules.js';
import { RemindersRepository, type ReminderWindow } from './reminders.repository.js';

const BATCH_SIZE = 50;

function toMail({ customerId, title, body }: Reminder): UserMail {
  const text = `${body}\n\nOpen Tenora for the details. You can turn reminders off in Profile.`;
  return { userId: customerId, subject: title, text };
}

@Injectable()
export class RemindersJob implements OnModuleInit {
  constructor(
    private readonly repository: RemindersRepository,
    private readonly notifications: NotificationsService,
    private readonly mail: UserMailService,
    private readonly transactions: TransactionManager,
    private readonly scheduler: JobScheduler,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerJob({
      name: 'send_reminders',
      schedule: '0,30 * * * *',
      run: () => this.sendDueReminders(),
    });
  }

  private async sendDueReminders(): Promise<void> {
    for (const timeZone of await this.repository.listTimeZones()) {
      const now = this.clock.getNow();
      if (!isSendingTime(now, timeZone)) continue;
      await this.sendBookingReminders(getBookingWindow(now, timeZone));
      for (const window of getCardWindows(now, timeZone)) await this.sendCardReminders(window);
    }
  }

  private sendBookingReminders(window: ReminderWindow): Promise<void> {
    return this.sendInBatches(async () => {
      const bookings = await this.repository.lockDueBookings(window, BATCH_SIZE);
      return bookings.map((booking) => toBookingReminder(booking, window));
    });
  }

  private sendCardReminders(window: ReminderWindow): Promise<void> {
    return this.sendInBatches(async () => {
      const cards = await this.repository.lockDueCards(window, BATCH_SIZE);
      return cards.map((card) => toCardReminder(card, window));
    });
  }

  /** Mail follows the commit and is never retried: SMTP cannot tell a lost mail from a lost reply. */
  private async sendInBatches(lockBatch: () => Promise<Reminder[]>): Promise<void> {
    let batchLength = BATCH_SIZE;
    while (batchLength === BATCH_SIZE) {
      const { dueReminders, claimedReminders } = await this.transactions.runInTransaction(
        async () => {
          const dueReminders = await lockBatch();
          const claimedReminders = await this.repository.claimReminders(dueReminders);
          await this.notifications.notifyLockedCustomers(claimedReminders);
          return { dueReminders, claimedReminders };
        },
      );
      if (claimedReminders.length > 0) await this.mail.sendMails(claimedReminders.map(toMail));
      batchLength = dueReminders.length;
    }
  }
}
