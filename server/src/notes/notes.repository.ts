import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { belongsToClient, type ClientKey } from '../clients/client-key.js';
import { Database } from '../database/database.js';
import { isBeforeKey } from '../database/query-helpers.js';
import { type ClientNoteRow, clientNotes } from '../database/tables/clients.js';
import { staffMembers } from '../database/tables/staff.js';
import { createNotFoundError } from '../http/problem.js';
import type { NotesQuery } from './notes.schemas.js';

export type NoteRow = ClientNoteRow & { authorName: string };

function isNoteOf(businessId: string, noteId: string): SQL | undefined {
  return and(eq(clientNotes.businessId, businessId), eq(clientNotes.id, noteId));
}

@Injectable()
export class NotesRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing when the id exists. */
  async insertNote(note: typeof clientNotes.$inferInsert): Promise<void> {
    await this.database.insert(clientNotes).values(note).onConflictDoNothing();
  }

  listNotes(client: ClientKey, { cursor, limit }: NotesQuery): Promise<NoteRow[]> {
    return this.selectNotes(
      and(
        belongsToClient(clientNotes, client),
        isBeforeKey(clientNotes.createdAt, clientNotes.id, cursor),
      ),
      limit + 1,
    );
  }

  async getNote(businessId: string, noteId: string): Promise<NoteRow> {
    const [note] = await this.selectNotes(isNoteOf(businessId, noteId), 1);
    if (!note) throw createNotFoundError('noteId', noteId);
    return note;
  }

  async updateNote(
    businessId: string,
    noteId: string,
    changes: Pick<ClientNoteRow, 'text' | 'editedAt'>,
  ): Promise<void> {
    await this.database.update(clientNotes).set(changes).where(isNoteOf(businessId, noteId));
  }

  async deleteNote(businessId: string, noteId: string): Promise<void> {
    const { rowCount } = await this.database
      .delete(clientNotes)
      .where(isNoteOf(businessId, noteId));
    if (rowCount === 0) throw createNotFoundError('noteId', noteId);
  }

  async deleteClientNotes(client: ClientKey): Promise<void> {
    await this.database.delete(clientNotes).where(belongsToClient(clientNotes, client));
  }

  private selectNotes(condition: SQL | undefined, rowCount: number): Promise<NoteRow[]> {
    return this.database
      .select({ ...getTableColumns(clientNotes), authorName: staffMembers.displayName })
      .from(clientNotes)
      .innerJoin(staffMembers, eq(staffMembers.id, clientNotes.authorStaffId))
      .where(condition)
      .orderBy(desc(clientNotes.createdAt), desc(clientNotes.id))
      .limit(rowCount);
  }
}
