import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RemindersJob } from './reminders.job.js';
import { RemindersRepository } from './reminders.repository.js';

@Module({
  imports: [MailModule, NotificationsModule],
  providers: [RemindersJob, RemindersRepository],
})
export class RemindersModule {}
