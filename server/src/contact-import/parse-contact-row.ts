import { nameSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { toE164 } from '../http/phone-number.js';
import { noteTextSchema } from '../notes/notes.schemas.js';
import type { ContactColumns } from './contact-columns.js';
import type { RefusalReason } from './contact-import.schemas.js';
import type { ContactTable, TableRow } from './read-contact-table.js';

export interface ParsedRow {
  rowNumber: number;
  name: string;
  phone: string | null;
  notes: string | null;
  refusalReason: RefusalReason | null;
}

interface RowFormat extends Pick<ContactTable, 'headers' | 'delimiter'> {
  columns: ContactColumns;
  regionCode?: string;
}

/** The apostrophe with which an export keeps a cell from being evaluated as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;
const SCIENTIFIC_NOTATION = /^\d+([.,]\d+)?e\+?\d+$/i;
/** A phone column that a spreadsheet formatted as numbers: 2125550142.00 or 2,125,550,142. */
const FORMATTED_NUMBER = /^(\d{7,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]0{1,2})?$/;
/** Google Contacts joins the numbers of one label with this. */
const PHONE_LIST_SEPARATOR = ':::';

function readCells(cells: string[], indexes: number[]): string[] {
  return indexes
    .map((index) => (cells[index] ?? '').trim().replace(FORMULA_ESCAPE, ''))
    .filter((cell) => cell !== '');
}

function truncateText(text: string): string {
  return text.slice(0, LIMITS.nameLength).toWellFormed();
}

function parsePhoneCell(cell: string, regionCode?: string): string | undefined {
  const [firstNumber = ''] = cell.split(PHONE_LIST_SEPARATOR);
  const digits = FORMATTED_NUMBER.exec(firstNumber)?.[1]?.replaceAll(',', '');
  return toE164(digits ?? firstNumber.replaceAll(/\s/g, ' '), regionCode);
}

/** Either a separator was left unquoted, or a stray quotation mark joined several rows. */
function hasMisalignedCells(cells: string[], name: string, format: RowFormat): boolean {
  const hasExtraCells = cells.slice(format.headers.length).some((cell) => cell.trim() !== '');
  return hasExtraCells || (/[\r\n]/.test(name) && name.includes(format.delimiter));
}

export function parseContactRow({ rowNumber, cells }: TableRow, format: RowFormat): ParsedRow {
  const { columns, regionCode } = format;
  const nameText =
    readCells(cells, columns.fullName)[0] ?? readCells(cells, columns.nameParts).join(' ');
  // A cell without a digit, such as "n/a" or "-", means no number.
  const phoneText = readCells(cells, columns.phone).find((cell) => /\p{Nd}/u.test(cell));
  const refuseRow = (refusalReason: RefusalReason): ParsedRow => ({
    rowNumber,
    name: truncateText(nameText),
    phone: phoneText ? truncateText(phoneText) : null,
    notes: null,
    refusalReason,
  });

  if (hasMisalignedCells(cells, nameText, format)) return refuseRow('cells_misaligned');
  const name = nameSchema.safeParse(nameText).data;
  if (name === undefined) return refuseRow(nameText ? 'name_too_long' : 'name_missing');
  if (phoneText && SCIENTIFIC_NOTATION.test(phoneText)) return refuseRow('phone_rounded');
  const phone = phoneText ? parsePhoneCell(phoneText, regionCode) : null;
  if (phone === undefined) return refuseRow('phone_invalid');
  const notesText = readCells(cells, columns.notes).join('\n').replaceAll(/\r\n?/g, '\n');
  const notes = noteTextSchema.safeParse(notesText).data;
  if (notes === undefined) return refuseRow('notes_too_long');
  return { rowNumber, name, phone, notes: notes || null, refusalReason: null };
}
