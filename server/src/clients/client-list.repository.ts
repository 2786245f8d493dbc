import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { type PgColumn, unionAll } from 'drizzle-orm/pg-core';
import { Database } from '../database/database.js';
import { NIL_UUID } from '../database/query-helpers.js';
import { businessCustomers, contacts, customerProfiles } from '../database/tables/clients.js';
import { charges } from '../database/tables/loyalty.js';
import type { ClientKind, ClientsQuery, NameKey } from './clients.schemas.js';

interface ClientListRow {
  kind: ClientKind;
  id: string;
  searchName: string;
  name: string;
  photoId: string | null;
  lastVisitAt: Date | null;
}

interface PageStatement {
  execute(parameters: Record<string, unknown>): Promise<ClientListRow[]>;
}

const MINIMUM_NAME_KEY: NameKey = ['', NIL_UUID];

const businessId = sql.placeholder('businessId');
const rowCount = sql.placeholder('rowCount');

function isOnPage(kind: ClientKind, searchName: PgColumn, id: PgColumn): SQL {
  return sql`coalesce(${sql.placeholder('kind')}, ${kind}) = ${kind}
    AND (${searchName}, ${id}) > (${sql.placeholder('afterName')}, ${sql.placeholder('afterId')})`;
}

/** The subquery makes a generic plan build the pattern once instead of once per row. */
function matchesSearchText(searchName: PgColumn): SQL {
  return sql`${searchName} LIKE (SELECT to_search_pattern(${sql.placeholder('searchText')}))`;
}

const lastVisitAt = sql`CASE page.kind
  WHEN 'customer' THEN (SELECT max(paid_at) FROM charges
    WHERE customer_id = page.client_id AND business_id = ${businessId} AND status = 'paid')
  ELSE (SELECT max(paid_at) FROM charges WHERE contact_id = page.client_id AND status = 'paid')
END`.mapWith(charges.paidAt);

@Injectable()
export class ClientListRepository {
  private readonly selectPage = this.preparePage('select_client_page');
  private readonly selectSearchPage = this.preparePage('select_client_search', matchesSearchText);

  constructor(private readonly database: Database) {}

  /** Lists customers and contacts by name, without deleted ones. */
  listClients(businessId: string, query: ClientsQuery): Promise<ClientListRow[]> {
    const { searchText, kind = null, cursor = MINIMUM_NAME_KEY, limit } = query;
    const [afterName, afterId] = cursor;
    const statement = searchText ? this.selectSearchPage : this.selectPage;
    return statement.execute({
      businessId,
      searchText,
      kind,
      afterName,
      afterId,
      rowCount: limit + 1,
    });
  }

  /** Selects the page from two indexes alone, and only then reads its names and visits. */
  private preparePage(name: string, filterName?: (searchName: PgColumn) => SQL): PageStatement {
    const customerKeys = this.database
      .select({
        kind: sql<ClientKind>`'customer'`.as('kind'),
        id: sql<string>`${businessCustomers.customerId}`.as('client_id'),
        searchName: sql<string>`${businessCustomers.searchName}`.as('sort_name'),
      })
      .from(businessCustomers)
      .where(
        and(
          eq(businessCustomers.businessId, businessId),
          isOnPage('customer', businessCustomers.searchName, businessCustomers.customerId),
          filterName?.(businessCustomers.searchName),
        ),
      )
      .orderBy(businessCustomers.searchName, businessCustomers.customerId)
      .limit(rowCount);
    const contactKeys = this.database
      .select({
        kind: sql<ClientKind>`'contact'`,
        id: contacts.id,
        searchName: contacts.searchName,
      })
      .from(contacts)
      .where(
        and(
          eq(contacts.businessId, businessId),
          isNull(contacts.deletedAt),
          isOnPage('contact', contacts.searchName, contacts.id),
          filterName?.(contacts.searchName),
        ),
      )
      .orderBy(contacts.searchName, contacts.id)
      .limit(rowCount);
    const page = unionAll(customerKeys, contactKeys)
      .orderBy(sql`sort_name`, sql`client_id`)
      .limit(rowCount as unknown as number)
      .as('page');

    return this.database
      .select({
        kind: page.kind,
        id: page.id,
        searchName: page.searchName,
        name: sql<string>`coalesce(${customerProfiles.name}, ${contacts.name})`,
        photoId: customerProfiles.photoId,
        lastVisitAt,
      })
      .from(page)
      .leftJoin(
        customerProfiles,
        and(
          sql`${page.kind} = 'customer'`,
          eq(customerProfiles.businessId, businessId),
          eq(customerProfiles.id, page.id),
        ),
      )
      .leftJoin(contacts, and(sql`${page.kind} = 'contact'`, eq(contacts.id, page.id)))
      .orderBy(sql`sort_name`, sql`client_id`)
      .prepare(name);
  }
}
