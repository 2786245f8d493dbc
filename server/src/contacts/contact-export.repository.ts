import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { type ContactRow, contacts } from '../database/tables/clients.js';

const BATCH_SIZE = 1000;

type ExportedContact = Pick<ContactRow, 'id' | 'searchName' | 'name' | 'phone' | 'notes'> & {
  /** The contact's authored notes, oldest first, one "Author: text" a line. */
  teamNotes: string | null;
};

const teamNotes = sql<string | null>`(
  SELECT string_agg(author.display_name || ': ' || note.text, chr(10) ORDER BY note.created_at, note.id)
  FROM client_notes note JOIN staff_members author ON author.id = note.author_staff_id
  WHERE note.contact_id = contacts.id)`;

@Injectable()
export class ContactExportRepository {
  constructor(private readonly database: Database) {}

  /** Yields the contacts by name. It holds no connection between batches. */
  async *iterateContactBatches(businessId: string): AsyncGenerator<ExportedContact[]> {
    let batch: ExportedContact[] = [];
    do {
      batch = await this.listBatch(businessId, batch.at(-1));
      yield batch;
    } while (batch.length === BATCH_SIZE);
  }

  private listBatch(businessId: string, previous?: ExportedContact): Promise<ExportedContact[]> {
    const { id, searchName, name, phone, notes } = contacts;
    return this.database
      .select({ id, searchName, name, phone, notes, teamNotes })
      .from(contacts)
      .where(
        and(
          eq(contacts.businessId, businessId),
          isNull(contacts.deletedAt),
          previous && sql`(${searchName}, ${id}) > (${previous.searchName}, ${previous.id})`,
        ),
      )
      .orderBy(searchName, id)
      .limit(BATCH_SIZE);
  }
}
