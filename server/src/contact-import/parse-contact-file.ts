import { LIMITS } from '../http/limits.js';
import { findContactColumns, listColumnIndexes } from './contact-columns.js';
import { findHeaderRow } from './find-header-row.js';
import { parseContactRow, type ParsedRow } from './parse-contact-row.js';
import { createTooManyRowsError, iterateTableRows } from './table-rows.js';

interface ParseOptions {
  regionCode?: string;
  includesNotes: boolean;
}

interface ParsedFile {
  rows: ParsedRow[];
  /** The headers of the columns whose data is left out, in all rows or in some. */
  ignoredColumns: string[];
}

/** Reads the whole file before anything is stored, so that a malformed one changes nothing. */
export async function parseContactFile(file: Buffer, options: ParseOptions): Promise<ParsedFile> {
  const headerRow = await findHeaderRow(file);
  const headers = headerRow.headers.map((header) => header.trim());
  const fileColumns = findContactColumns(headers);
  const columns = options.includesNotes ? fileColumns : { ...fileColumns, notes: [] };
  const format = { ...options, headers, delimiter: headerRow.delimiter, columns };

  const rows: ParsedRow[] = [];
  const importedIndexes = new Set(listColumnIndexes(columns));
  for await (const tableRow of iterateTableRows(file, headerRow)) {
    if (rows.length === LIMITS.contactImportRows) throw createTooManyRowsError();
    const { row, omittedIndexes } = parseContactRow(tableRow, format);
    rows.push(row);
    for (const index of omittedIndexes) importedIndexes.delete(index);
  }
  return {
    rows,
    ignoredColumns: headers.filter((header, index) => header !== '' && !importedIndexes.has(index)),
  };
}
