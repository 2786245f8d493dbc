import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { ClientsRepository } from '../clients/clients.repository.js';
import type { ClientName } from '../clients/clients.schemas.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { parsePhoneNumber } from '../http/phone-number.js';
import { ProblemError } from '../http/problem.js';
import { NotesRepository } from '../notes/notes.repository.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { Clock } from '../time/clock.js';
import { ContactsRepository } from './contacts.repository.js';
import type { Contact, CreateContactRequest, UpdateContactRequest } from './contacts.schemas.js';

function parseContactPhone({ phone, regionCode }: UpdateContactRequest): string | null {
  return phone ? parsePhoneNumber('phone', phone, regionCode) : null;
}

/** Writes hold the business lock, which serializes them with imports and new bookings. */
@Injectable()
export class ContactsService {
  constructor(
    private readonly repository: ContactsRepository,
    private readonly clients: ClientsRepository,
    private readonly notes: NotesRepository,
    private readonly notifications: NotificationsService,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  createContact(member: Member, request: CreateContactRequest): Promise<ClientName> {
    const { businessId } = member;
    const { id, name } = request;
    const phone = parseContactPhone(request);
    const requestHash = hashRequest(member.staffId, { name, phone });

    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      await this.assertPhoneUnused(businessId, id, phone);
      const createdAt = this.clock.getNow();
      const contact = await this.repository.insertOrGetContact({
        id,
        businessId,
        name,
        phone,
        requestHash,
        createdAt,
      });
      assertSameRequest(contact, requestHash);
      return { kind: 'contact', id, name: contact.name, photoUrl: null };
    });
  }

  getContact({ businessId }: Member, contactId: string): Promise<Contact> {
    return this.repository.getContact(businessId, contactId);
  }

  updateContact(
    { businessId }: Member,
    contactId: string,
    request: UpdateContactRequest,
  ): Promise<Contact> {
    const phone = request.phone === undefined ? undefined : parseContactPhone(request);
    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      await this.assertPhoneUnused(businessId, contactId, phone);
      return this.repository.updateContact(businessId, contactId, { name: request.name, phone });
    });
  }

  /** Refuses rather than cancels upcoming bookings: `clients` does not allow agenda changes. */
  deleteContact({ businessId }: Member, contactId: string): Promise<EmptyResponse> {
    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      const now = this.clock.getNow();
      const client = { businessId, kind: 'contact', id: contactId } as const;
      const upcomingBookings = await this.clients.listUpcomingBookings(client, now);
      if (upcomingBookings.length > 0) {
        throw new ProblemError(
          'contact_has_bookings',
          `contactId ${contactId} has ${upcomingBookings.length} upcoming bookings`,
        );
      }
      await this.repository.eraseContact(businessId, contactId, now);
      await this.notes.deleteClientNotes(client);
      await this.notifications.eraseNotificationsOfContact(businessId, contactId);
      return {};
    });
  }

  private async assertPhoneUnused(
    businessId: string,
    contactId: string,
    phone?: string | null,
  ): Promise<void> {
    const existing = phone && (await this.repository.findContactByPhone(businessId, phone));
    if (existing && existing.id !== contactId) {
      throw new ProblemError('contact_duplicate', `phone belongs to contactId ${existing.id}`, {
        conflict: { id: existing.id, name: existing.name },
      });
    }
  }
}
