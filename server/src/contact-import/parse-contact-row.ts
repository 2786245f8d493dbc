import { nameSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { noteTextSchema } from '../notes/notes.schemas.js';
import type { ContactColumns } from './contact-columns.js';
import type { RefusalReason } from './contact-import.schemas.js';
import { findPhone, isRoundedNumber, type PhoneEntry, splitPhoneCell } from './phone-cells.js';
import type { TableRow } from './table-rows.js';

export interface ParsedRow {
  rowNumber: number;
  name: string;
  phone: string | null;
  notes: string | null;
  refusalReason: RefusalReason | null;
}

interface RowFormat {
  headers: string[];
  delimiter: string;
  columns: ContactColumns;
  regionCode?: string;
  includesNotes: boolean;
}

interface RowResult {
  row: ParsedRow;
  /** The phone columns whose text is in neither `row.phone` nor `row.notes`. */
  omittedIndexes: number[];
}

/** The apostrophe with which an export keeps a cell from being evaluated as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;
/** Also matches a separator line such as "-----", which is no name. */
const ONLY_PUNCTUATION = /^[\p{P}\p{Sk}\p{Sm}\s]*$/u;

function readCell(cells: string[], index: number): string {
  return (cells[index] ?? '').trim().replace(FORMULA_ESCAPE, '');
}

function readCells(cells: string[], indexes: number[]): string[] {
  return indexes.map((index) => readCell(cells, index)).filter((cell) => cell !== '');
}

function truncateText(text: string): string {
  return text.slice(0, LIMITS.nameLength).toWellFormed();
}

/** Either a separator was left unquoted, or a stray quotation mark joined several rows. */
function hasMisalignedCells(cells: string[], name: string, format: RowFormat): boolean {
  const hasExtraCells = cells.slice(format.headers.length).some((cell) => cell.trim() !== '');
  return hasExtraCells || (/[\r\n]/.test(name) && name.includes(format.delimiter));
}

/** A contact has one phone number, so the notes keep the others under their headers. */
function readNotes(cells: string[], otherPhones: PhoneEntry[], format: RowFormat): string {
  const phoneLines = otherPhones.map(
    ({ columnIndex, text }) => `${format.headers[columnIndex]}: ${text}`,
  );
  return [...readCells(cells, format.columns.notes), ...phoneLines]
    .join('\n')
    .replaceAll(/\r\n?/g, '\n');
}

export function parseContactRow({ rowNumber, cells }: TableRow, format: RowFormat): RowResult {
  const { columns, regionCode, includesNotes } = format;
  const nameText =
    readCells(cells, columns.fullName)[0] ?? readCells(cells, columns.nameParts).join(' ');
  const phoneEntries = columns.phone.flatMap((index) =>
    splitPhoneCell(readCell(cells, index), index),
  );
  const phoneText = phoneEntries[0]?.text;
  const refuseRow = (refusalReason: RefusalReason): RowResult => ({
    row: {
      rowNumber,
      name: truncateText(nameText),
      phone: phoneText ? truncateText(phoneText) : null,
      notes: null,
      refusalReason,
    },
    omittedIndexes: [],
  });

  if (hasMisalignedCells(cells, nameText, format)) return refuseRow('cells_misaligned');
  if (ONLY_PUNCTUATION.test(nameText)) return refuseRow('name_missing');
  const name = nameSchema.safeParse(nameText).data;
  if (name === undefined) return refuseRow('name_too_long');
  const { phone = null, otherEntries = [] } = findPhone(phoneEntries, regionCode) ?? {};
  if (phoneText && !phone)
    return refuseRow(isRoundedNumber(phoneText) ? 'phone_rounded' : 'phone_invalid');
  const notes = noteTextSchema.safeParse(
    includesNotes ? readNotes(cells, otherEntries, format) : '',
  ).data;
  if (notes === undefined) return refuseRow('notes_too_long');
  return {
    row: { rowNumber, name, phone, notes: notes || null, refusalReason: null },
    omittedIndexes: includesNotes ? [] : otherEntries.map(({ columnIndex }) => columnIndex),
  };
}
