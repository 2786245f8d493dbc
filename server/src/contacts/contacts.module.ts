import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { ClientsModule } from '../clients/clients.module.js';
import { ClientNotesModule } from '../notes/client-notes.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ContactExportRepository } from './contact-export.repository.js';
import { ContactExportService } from './contact-export.service.js';
import { ContactsController } from './contacts.controller.js';
import { ContactsRepository } from './contacts.repository.js';
import { ContactsService } from './contacts.service.js';

@Module({
  imports: [BusinessesModule, ClientNotesModule, ClientsModule, NotificationsModule],
  controllers: [ContactsController],
  providers: [ContactExportRepository, ContactExportService, ContactsRepository, ContactsService],
  exports: [ContactsRepository],
})
export class ContactsModule {}
