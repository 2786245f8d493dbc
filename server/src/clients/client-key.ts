import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { ClientKind } from './clients.schemas.js';

export interface ClientKey {
  businessId: string;
  kind: ClientKind;
  id: string;
}

type ClientColumns = Record<'businessId' | 'customerId' | 'contactId', PgColumn>;

/** Matches one client's rows in a table of charges, bookings or notes. */
export function belongsToClient(table: ClientColumns, client: ClientKey): SQL | undefined {
  const clientIdColumn = client.kind === 'customer' ? table.customerId : table.contactId;
  return and(eq(table.businessId, client.businessId), eq(clientIdColumn, client.id));
}
