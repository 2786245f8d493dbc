import { Module } from '@nestjs/common';
import { EmailAddressesRepository } from './email-addresses.repository.js';
import { MailSender } from './mail-sender.js';
import { UserMailService } from './user-mail.service.js';

@Module({
  providers: [EmailAddressesRepository, MailSender, UserMailService],
  exports: [MailSender, UserMailService],
})
export class MailModule {}
