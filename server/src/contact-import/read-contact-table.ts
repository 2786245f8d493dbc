import { isUtf8 } from 'node:buffer';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { LIMITS } from '../http/limits.js';
import { ProblemError } from '../http/problem.js';
import { findContactColumns, hasNameColumn, listColumnIndexes } from './contact-columns.js';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface ContactTable {
  headers: string[];
  delimiter: string;
  /** The rows below the header that are not empty. */
  rows: TableRow[];
}

interface HeaderRow {
  headers: string[];
  delimiter: string;
  rowIndex: number;
}

/** Tab wins a tie, which keeps "Reed, Walter" whole in a file of one column. */
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_ROW_COUNT = 20;
/** Bounds the parser's work on a file of mostly empty rows. */
const MAX_RECORD_COUNT = 3 * LIMITS.contactImportRows;
/** The first cell of the summary row that ends a report. */
const TOTAL_LABEL = /^(grand )?totals?:?\s*$/i;

function parseRecords(file: Buffer, options: Options): string[][] {
  try {
    return parse(file, {
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ProblemError(
      'import_malformed',
      `file has an unbalanced quotation mark in row ${Number(error.records) + 1} (${error.code})`,
    );
  }
}

function countKnownColumns({ headers }: HeaderRow): number {
  return listColumnIndexes(findContactColumns(headers)).length;
}

/** Picks the row and the delimiter that give the most known columns, which skips title rows. */
function findHeaderRow(file: Buffer): HeaderRow {
  const [headerRow] = DELIMITERS.flatMap((delimiter) =>
    parseRecords(file, {
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    }).map((headers, rowIndex) => ({ headers, delimiter, rowIndex })),
  )
    .filter(({ headers }) => hasNameColumn(findContactColumns(headers)))
    .toSorted(
      (first, second) =>
        countKnownColumns(second) - countKnownColumns(first) ||
        first.rowIndex - second.rowIndex ||
        second.headers.length - first.headers.length,
    );
  if (!headerRow) {
    throw new ProblemError(
      'import_name_column_missing',
      `file must have a header "Name", or "First name" and "Last name", in its first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }
  return headerRow;
}

export function readContactTable(file: Buffer): ContactTable {
  // UTF-16 text can be valid UTF-8, with a NUL beside each Latin letter.
  if (!isUtf8(file) || file.includes(0))
    throw new ProblemError('import_not_utf8', 'file must be UTF-8 text; save it as "CSV UTF-8"');

  const { headers, delimiter, rowIndex } = findHeaderRow(file);
  const records = parseRecords(file, { delimiter, to: MAX_RECORD_COUNT });
  const isRepeatedHeader = (cells: string[]): boolean =>
    headers.every((header, index) => header === cells[index]);
  const rows = records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== '') && !isRepeatedHeader(cells));
  if (TOTAL_LABEL.test(rows.at(-1)?.cells[0] ?? '')) rows.pop();
  if (rows.length > LIMITS.contactImportRows || records.length === MAX_RECORD_COUNT) {
    throw new ProblemError(
      'import_too_many_rows',
      `file must have at most ${LIMITS.contactImportRows} contacts, and fewer than ${MAX_RECORD_COUNT} rows including empty ones`,
    );
  }
  return { headers, delimiter, rows };
}
