import type { ClientDetail, ClientNote, ClientVisit, ContactImport } from '@/api/generated';
import { type Handlers, ProblemResponse, requireRecord, toPage } from '../operations';
import { OWNER_STAFF } from './BusinessFeature';

export function buildClient(overrides: Partial<ClientDetail> = {}): ClientDetail {
  return {
    id: 'customer-ava',
    name: 'Ava Brooks',
    photoUrl: null,
    kind: 'customer',
    lastVisitAt: null,
    firstVisitAt: null,
    visitCount: 0,
    noShowCount: 0,
    totalSpentCents: 0,
    card: null,
    upcomingBookings: [],
    ...overrides,
  };
}

export function buildNote(overrides: Partial<ClientNote> = {}): ClientNote {
  return {
    id: 'note-1',
    text: 'Number 2 on the sides',
    authorStaffId: OWNER_STAFF.id,
    authorName: OWNER_STAFF.displayName,
    createdAt: '2027-01-04T10:00:00-05:00',
    editedAt: null,
    ...overrides,
  };
}

/** The phone number, visits and notes belong to whichever client is opened. */
export class ClientsFeature {
  clients: ClientDetail[] = [];
  phone: string | null = null;
  visits: ClientVisit[] = [];
  notes: ClientNote[] = [];
  contactNotes: string | null = null;
  csv = '\uFEFFName';
  /** What previewing and importing a file answer. */
  importReport: ContactImport = {
    addedCount: 0,
    duplicateCount: 0,
    refusedCount: 0,
    ignoredColumns: [],
    rows: [],
  };

  readonly handlers: Handlers = {
    listClients: ({ kind, searchText = '', ...pageQuery }) =>
      toPage(
        this.clients
          .filter((client) => !kind || client.kind === kind)
          .filter(({ name }) => name.toLowerCase().includes(searchText.toLowerCase())),
        pageQuery,
      ),
    getClient: ({ clientId }) => this.getClient(clientId),
    listClientVisits: (query) => toPage(this.visits, query),
    getContact: ({ contactId }) => ({
      id: contactId,
      name: this.getClient(contactId).name,
      phone: this.phone,
    }),
    updateContact: ({ contactId, body }) => {
      const contact = this.getClient(contactId);
      contact.name = body.name ?? contact.name;
      this.phone = body.phone || null;
      return { id: contactId, name: contact.name, phone: this.phone };
    },
    deleteContact: ({ contactId }) => {
      const contact = this.getClient(contactId);
      this.clients = this.clients.filter((client) => client !== contact);
      return {};
    },
    listClientNotes: (query) => ({ ...toPage(this.notes, query), contactNotes: this.contactNotes }),
    createClientNote: ({ body }) => {
      if (!this.notes.some(({ id }) => id === body.id)) this.notes.unshift(buildNote(body));
      const note = this.getNote(body.id);
      if (note.text !== body.text) throw new ProblemResponse('id_conflict');
      return note;
    },
    updateClientNote: ({ noteId, body }) => Object.assign(this.getNote(noteId), body),
    deleteClientNote: ({ noteId }) => {
      this.notes = this.notes.filter(({ id }) => id !== noteId);
      return {};
    },
    setContactNotes: ({ body }) => ({ contactNotes: (this.contactNotes = body.text || null) }),
    exportContacts: () => this.csv,
    previewContactImport: () => this.importReport,
    importContacts: () => this.importReport,
  };

  private getClient(clientId: string): ClientDetail {
    return requireRecord(this.clients.find(({ id }) => id === clientId));
  }

  private getNote(noteId: string): ClientNote {
    return requireRecord(this.notes.find(({ id }) => id === noteId));
  }
}
