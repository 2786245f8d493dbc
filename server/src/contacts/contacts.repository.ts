import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { type ContactRow, contacts } from '../database/tables/clients.js';
import { createNotFoundError } from '../http/problem.js';

type NewContact = typeof contacts.$inferInsert;
type ContactChanges = Partial<Omit<NewContact, 'id' | 'businessId' | 'createdAt'>>;

/** `requestHash` is erased too: it derives from the phone. */
export const ERASED_CONTACT_FIELDS = {
  name: 'Deleted contact',
  phone: null,
  notes: null,
  requestHash: '',
};

function isContactOf(businessId: string, contactId: string): SQL | undefined {
  return and(
    eq(contacts.id, contactId),
    eq(contacts.businessId, businessId),
    isNull(contacts.deletedAt),
  );
}

@Injectable()
export class ContactsRepository {
  constructor(private readonly database: Database) {}

  /** When the id exists, in any business, returns that row unchanged. */
  async insertOrGetContact(contact: NewContact): Promise<ContactRow> {
    const [inserted] = await this.database
      .insert(contacts)
      .values(contact)
      .onConflictDoNothing({ target: contacts.id })
      .returning();
    return (
      inserted ??
      getOnlyRow(await this.database.select().from(contacts).where(eq(contacts.id, contact.id)))
    );
  }

  /** Sends the rows as one JSON parameter: building a `VALUES` list takes longer than inserting it. */
  async insertContacts(
    businessId: string,
    rows: Pick<ContactRow, 'name' | 'phone' | 'notes'>[],
    createdAt: Date,
  ): Promise<void> {
    await this.database.execute(sql`
      INSERT INTO contacts (id, business_id, name, phone, notes, request_hash, created_at)
      SELECT gen_random_uuid(), ${businessId}, name, phone, notes, '', ${createdAt}
      FROM json_to_recordset(${JSON.stringify(rows)}) AS contact (name text, phone text, notes text)`);
  }

  async findContactByPhone(businessId: string, phone: string): Promise<ContactRow | undefined> {
    const [contact] = await this.database
      .select()
      .from(contacts)
      .where(and(eq(contacts.businessId, businessId), eq(contacts.phone, phone)));
    return contact;
  }

  async getContact(businessId: string, contactId: string): Promise<ContactRow> {
    const [contact] = await this.database
      .select()
      .from(contacts)
      .where(isContactOf(businessId, contactId));
    if (!contact) throw createNotFoundError('contactId', contactId);
    return contact;
  }

  async updateContact(
    businessId: string,
    contactId: string,
    changes: ContactChanges,
  ): Promise<ContactRow> {
    const [contact] = await this.database
      .update(contacts)
      .set(changes)
      .where(isContactOf(businessId, contactId))
      .returning();
    if (!contact) throw createNotFoundError('contactId', contactId);
    return contact;
  }

  /** Keeps the row for its sales and bookings. */
  async eraseContact(businessId: string, contactId: string, deletedAt: Date): Promise<void> {
    await this.updateContact(businessId, contactId, { ...ERASED_CONTACT_FIELDS, deletedAt });
  }
}
