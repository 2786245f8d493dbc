import { isUtf8 } from 'node:buffer';
import { ProblemError } from '../http/problem.js';
import { findContactColumns, hasNameColumn, listColumnIndexes } from './contact-columns.js';
import { iterateRecords } from './csv-records.js';

export interface HeaderRow {
  headers: string[];
  delimiter: string;
  rowNumber: number;
}

/** Tab wins a tie, which keeps "Reed, Walter" whole in a file of one column. */
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_ROW_COUNT = 20;

async function listCandidateRows(file: Buffer): Promise<HeaderRow[]> {
  const candidates: HeaderRow[] = [];
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    for await (const headers of iterateRecords(file, {
      delimiter,
      skip_records_with_error: true,
    })) {
      rowNumber += 1;
      if (hasNameColumn(findContactColumns(headers)))
        candidates.push({ headers, delimiter, rowNumber });
      if (rowNumber === HEADER_SEARCH_ROW_COUNT) break;
    }
  }
  return candidates;
}

function countKnownColumns({ headers }: HeaderRow): number {
  return listColumnIndexes(findContactColumns(headers)).length;
}

/** Picks the row and the delimiter that give the most known columns, which skips title rows. */
export async function findHeaderRow(file: Buffer): Promise<HeaderRow> {
  // UTF-16 text can be valid UTF-8, with a NUL beside each Latin letter.
  if (!isUtf8(file) || file.includes(0))
    throw new ProblemError('import_not_utf8', 'file must be UTF-8 text; save it as "CSV UTF-8"');

  const [headerRow] = (await listCandidateRows(file)).toSorted(
    (first, second) =>
      countKnownColumns(second) - countKnownColumns(first) ||
      first.rowNumber - second.rowNumber ||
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
