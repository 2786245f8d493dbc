import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { ContactsModule } from '../contacts/contacts.module.js';
import { ContactImportController } from './contact-import.controller.js';
import { ContactImportRepository } from './contact-import.repository.js';
import { ContactImportService } from './contact-import.service.js';

@Module({
  imports: [BusinessesModule, ContactsModule],
  controllers: [ContactImportController],
  providers: [ContactImportRepository, ContactImportService],
})
export class ContactImportModule {}
