import { Body, Controller, Delete, Get, Patch, Post, type StreamableFile } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { type ClientName, clientNameSchema } from '../clients/clients.schemas.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import { ContactExportService } from './contact-export.service.js';
import {
  type Contact,
  contactSchema,
  type CreateContactRequest,
  createContactSchema,
  type UpdateContactRequest,
  updateContactSchema,
} from './contacts.schemas.js';
import { ContactsService } from './contacts.service.js';

@Controller('businesses/:businessId/contacts')
export class ContactsController {
  constructor(
    private readonly contacts: ContactsService,
    private readonly contactExport: ContactExportService,
  ) {}

  @Post()
  @Endpoint({
    summary: 'Add a client without the app',
    access: { anyOf: ['charge', 'agenda', 'clients'] },
    tags: ['clients'],
    response: clientNameSchema,
  })
  createContact(
    @CurrentMember() member: Member,
    @Body({ schema: createContactSchema }) body: CreateContactRequest,
  ): Promise<ClientName> {
    return this.contacts.createContact(member, body);
  }

  @Get('export')
  @Endpoint({
    summary: 'Download the contacts as CSV, with their notes for holders of that permission',
    access: 'clients',
    tags: ['contacts'],
    response: 'text/csv',
  })
  exportContacts(@CurrentMember() member: Member): StreamableFile {
    return this.contactExport.exportContacts(member);
  }

  @Get(':contactId')
  @Endpoint({
    summary: "Read a contact's name and phone number, which must not be cached on disk",
    access: 'clients',
    tags: ['contacts'],
    response: contactSchema,
  })
  getContact(
    @CurrentMember() member: Member,
    @IdParam('contactId') contactId: string,
  ): Promise<Contact> {
    return this.contacts.getContact(member, contactId);
  }

  @Patch(':contactId')
  @Endpoint({
    summary: "Change a contact's name or phone number",
    access: 'clients',
    tags: ['contacts', 'clients', 'bookings', 'sales'],
    response: contactSchema,
  })
  updateContact(
    @CurrentMember() member: Member,
    @IdParam('contactId') contactId: string,
    @Body({ schema: updateContactSchema }) body: UpdateContactRequest,
  ): Promise<Contact> {
    return this.contacts.updateContact(member, contactId, body);
  }

  @Delete(':contactId')
  @Endpoint({
    summary:
      'Erase a contact and its notes; sales and past bookings remain, upcoming ones give contact_has_bookings',
    access: 'clients',
    tags: ['contacts', 'clients', 'notes', 'bookings', 'sales', 'notifications'],
    response: emptyResponseSchema,
  })
  deleteContact(
    @CurrentMember() member: Member,
    @IdParam('contactId') contactId: string,
  ): Promise<EmptyResponse> {
    return this.contacts.deleteContact(member, contactId);
  }
}
