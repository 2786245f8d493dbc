import type { ClientName } from '@/api/generated';
import { type Handlers, toPage } from '../operations';

/** Backs the client picker. */
export class ClientNamesFeature {
  clients: ClientName[] = [];

  readonly handlers: Handlers = {
    searchClientNames: ({ kind, searchText = '', ...pageQuery }) =>
      toPage(
        this.clients.filter(
          (client) =>
            client.kind === (kind ?? client.kind) &&
            client.name.toLowerCase().includes(searchText.toLowerCase()),
        ),
        pageQuery,
      ),
    createContact: ({ body: { id, name } }) => {
      const contact: ClientName = { id, name, kind: 'contact', photoUrl: null };
      this.clients = [...this.clients.filter((client) => client.id !== id), contact];
      return contact;
    },
  };
}
