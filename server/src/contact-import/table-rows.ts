import { LIMITS } from '../http/limits.js';
import { ProblemError } from '../http/problem.js';
import { iterateRecords } from './csv-records.js';
import type { HeaderRow } from './find-header-row.js';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

/** Bounds the parser's work on a file of mostly empty rows. */
const MAX_RECORD_COUNT = 3 * LIMITS.contactImportRows;
/** The first cell of the summary row that ends a report. */
const TOTAL_LABEL = /^(grand )?totals?:?\s*$/i;

export function createTooManyRowsError(): ProblemError {
  return new ProblemError(
    'import_too_many_rows',
    `file must have at most ${LIMITS.contactImportRows} contacts, and ${MAX_RECORD_COUNT} rows including empty ones`,
  );
}

function isDataRow(cells: string[], headers: string[]): boolean {
  const isRepeatedHeader = headers.every((header, index) => header === cells[index]);
  return !isRepeatedHeader && cells.some((cell) => cell.trim() !== '');
}

/** Yields the rows below the header, without empty rows, repeated headers and a final total. */
export async function* iterateTableRows(
  file: Buffer,
  headerRow: HeaderRow,
): AsyncGenerator<TableRow> {
  let rowNumber = 0;
  let latestRow: TableRow | undefined;
  for await (const cells of iterateRecords(file, { delimiter: headerRow.delimiter })) {
    rowNumber += 1;
    if (rowNumber > MAX_RECORD_COUNT) throw createTooManyRowsError();
    if (rowNumber <= headerRow.rowNumber || !isDataRow(cells, headerRow.headers)) continue;
    if (latestRow) yield latestRow;
    latestRow = { rowNumber, cells };
  }
  if (latestRow && !TOTAL_LABEL.test(latestRow.cells[0] ?? '')) yield latestRow;
}
