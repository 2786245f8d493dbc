import { Injectable } from '@nestjs/common';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { buildJsonObject, containsSearchText, NIL_UUID } from '../database/query-helpers.js';
import { businesses } from '../database/tables/businesses.js';
import { LIMITS } from '../http/limits.js';
import type { DiscoverQuery } from './discovery.schemas.js';
import { summaryColumns, type SummaryRow } from './summary-columns.js';

type SortedSummaryRow = SummaryRow & { sortValue: number | string };

interface ListVariant {
  hasOrigin: boolean;
  hasCategory: boolean;
  hasSearchText: boolean;
}

interface ListStatement {
  execute(parameters: Record<string, unknown>): Promise<{ row: SortedSummaryRow }[]>;
}

const KEY_BEFORE_NEAREST = [-1, NIL_UUID];
const KEY_BEFORE_FIRST_NAME = ['', NIL_UUID];

/**
 * PostgreSQL plans an unnamed statement for each execution's values. A search needs that: a rare
 * word is fastest from the trigram index, and a common one by filtering the ordered index.
 */
const UNNAMED_STATEMENT = '';

/** A constant bound on every page. With only a parameter, PostgreSQL would not reuse the plan. */
const MAX_ROW_COUNT = sql.raw(String(LIMITS.pageSize + 1));

/** One JSON value is cheaper to receive than a value for each column. */
const rowJson = buildJsonObject<SortedSummaryRow>({
  ...summaryColumns,
  sortValue: sql`page.sort_value`,
});

/** Selects the ids and sort values of one page. */
function buildPageQuery({ hasOrigin, hasCategory, hasSearchText }: ListVariant): SQL {
  const sortValue = hasOrigin
    ? sql`${businesses.location} <-> (SELECT to_unit_sphere(${sql.placeholder('lat')}, ${sql.placeholder('lng')}))`
    : sql`${businesses.searchName}`;
  const condition = and(
    isNull(businesses.closedAt),
    hasCategory ? eq(businesses.category, sql.placeholder('category')) : undefined,
    hasSearchText
      ? containsSearchText(businesses.searchText, sql.placeholder('searchText'))
      : undefined,
    sql`(${sortValue}, id) > (${sql.placeholder('afterSortValue')}, ${sql.placeholder('afterId')})`,
  );
  // PostgreSQL 15 skips the GiST index for `ORDER BY distance, id`, so the outer query breaks ties.
  return sql`
    SELECT id, sort_value FROM (
      SELECT id, ${sortValue} AS sort_value FROM businesses WHERE ${condition}
      ORDER BY sort_value FETCH FIRST ${MAX_ROW_COUNT} ROWS WITH TIES
    ) AS candidates
    ORDER BY sort_value, id LIMIT ${sql.placeholder('rowCount')}`;
}

@Injectable()
export class BusinessListRepository {
  private readonly statementsByName = new Map<string, ListStatement>();

  constructor(private readonly database: Database) {}

  /** Returns up to `limit + 1` rows: nearest first with `lat` and `lng`, otherwise by name. */
  async listBusinesses(
    customerId: string,
    query: DiscoverQuery,
    now: Date,
  ): Promise<SortedSummaryRow[]> {
    const hasOrigin = query.lat !== undefined;
    const [afterSortValue, afterId] =
      query.cursor ?? (hasOrigin ? KEY_BEFORE_NEAREST : KEY_BEFORE_FIRST_NAME);
    const rows = await this.getStatement({
      hasOrigin,
      hasCategory: query.category !== undefined,
      hasSearchText: Boolean(query.searchText),
    }).execute({ ...query, customerId, now, afterSortValue, afterId, rowCount: query.limit + 1 });
    return rows.map(({ row }) => row);
  }

  private getStatement(variant: ListVariant): ListStatement {
    const name = `select_businesses_${Object.values(variant).join('_')}`;
    const statement =
      this.statementsByName.get(name) ??
      this.database
        .select({ row: rowJson })
        .from(businesses)
        .innerJoin(sql`(${buildPageQuery(variant)}) AS page`, sql`page.id = businesses.id`)
        .orderBy(sql`page.sort_value, page.id`)
        .prepare(variant.hasSearchText ? UNNAMED_STATEMENT : name);
    this.statementsByName.set(name, statement);
    return statement;
  }
}
