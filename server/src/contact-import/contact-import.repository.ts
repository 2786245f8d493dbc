import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import type { ParsedRow } from './parse-contact-row.js';

export type MatchedRow = ParsedRow & {
  searchName: string;
  /** The contact with the row's phone number or, for a row without one, with its name. */
  existingName: string | null;
};

@Injectable()
export class ContactImportRepository {
  constructor(private readonly database: Database) {}

  async matchExistingContacts(businessId: string, rows: ParsedRow[]): Promise<MatchedRow[]> {
    const { rows: matchedRows } = await this.database.execute<
      MatchedRow & Record<string, unknown>
    >(sql`
      SELECT candidate.*, normalize_search_text(candidate.name) AS "searchName",
        CASE WHEN candidate.phone IS NULL
          THEN (SELECT name FROM contacts WHERE business_id = ${businessId} AND deleted_at IS NULL
            AND search_name = normalize_search_text(candidate.name) LIMIT 1)
          ELSE (SELECT name FROM contacts WHERE business_id = ${businessId} AND phone = candidate.phone)
        END AS "existingName"
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS candidate ("rowNumber" integer, name text, phone text, notes text, "refusalReason" text)
      ORDER BY candidate."rowNumber"`);
    return matchedRows;
  }
}
