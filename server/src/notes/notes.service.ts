import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import type { ClientKey } from '../clients/client-key.js';
import { ClientsRepository } from '../clients/clients.repository.js';
import { ContactsRepository } from '../contacts/contacts.repository.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import type { EmptyResponse } from '../http/output-schemas.js';
import { toPage } from '../http/pagination.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import { UsersRepository } from '../users/users.repository.js';
import { type NoteRow, NotesRepository } from './notes.repository.js';
import type {
  ClientNote,
  ContactNotes,
  CreateNoteRequest,
  NotePage,
  NotesQuery,
} from './notes.schemas.js';

function toClientNote(note: NoteRow, timeZone: string): ClientNote {
  return {
    ...note,
    createdAt: formatZonedInstant(note.createdAt, timeZone),
    editedAt: note.editedAt && formatZonedInstant(note.editedAt, timeZone),
  };
}

@Injectable()
export class NotesService {
  constructor(
    private readonly repository: NotesRepository,
    private readonly clients: ClientsRepository,
    private readonly contacts: ContactsRepository,
    private readonly users: UsersRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async listNotes(member: Member, clientId: string, query: NotesQuery): Promise<NotePage> {
    const client = await this.clients.getClient(member.businessId, clientId);
    const [notes, contact] = await Promise.all([
      this.repository.listNotes(client, query),
      client.kind === 'contact' ? this.contacts.getContact(member.businessId, clientId) : null,
    ]);
    const page = toPage(notes, query.limit, {
      getKey: (note) => [note.createdAt, note.id],
      toItem: (note) => toClientNote(note, member.timeZone),
    });
    return { ...page, contactNotes: contact?.notes ?? null };
  }

  createNote(member: Member, clientId: string, request: CreateNoteRequest): Promise<ClientNote> {
    const { businessId, staffId } = member;
    const requestHash = hashRequest(staffId, { clientId, ...request });
    return this.transactions.runInTransaction(async () => {
      const client = await this.clients.getClient(businessId, clientId);
      await this.lockAgainstDeletion(client);
      await this.repository.insertNote({
        ...request,
        businessId,
        ...(client.kind === 'customer' ? { customerId: clientId } : { contactId: clientId }),
        authorStaffId: staffId,
        requestHash,
        createdAt: this.clock.getNow(),
      });
      const note = await this.repository.getNote(businessId, request.id);
      assertSameRequest(note, requestHash);
      return toClientNote(note, member.timeZone);
    });
  }

  async updateNote(member: Member, noteId: string, text: string): Promise<ClientNote> {
    const { businessId, timeZone } = member;
    await this.repository.updateNote(businessId, noteId, { text, editedAt: this.clock.getNow() });
    return toClientNote(await this.repository.getNote(businessId, noteId), timeZone);
  }

  async deleteNote({ businessId }: Member, noteId: string): Promise<EmptyResponse> {
    await this.repository.deleteNote(businessId, noteId);
    return {};
  }

  async setContactNotes(member: Member, contactId: string, text: string): Promise<ContactNotes> {
    const { notes } = await this.contacts.updateContact(member.businessId, contactId, {
      notes: text || null,
    });
    return { contactNotes: notes };
  }

  /** Deleting a client erases their notes, so none may be inserted during or after it. */
  private async lockAgainstDeletion({ businessId, kind, id }: ClientKey): Promise<void> {
    if (kind === 'customer') {
      await this.users.lockUser(id);
    } else {
      await this.businessLock.lockBusiness(businessId);
      await this.contacts.getContact(businessId, id);
    }
  }
}
