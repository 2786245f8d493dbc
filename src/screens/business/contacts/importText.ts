import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage } from '@/api/errorMessages';
import { type ImportedRow, type ImportRefusalReason, LIMITS } from '@/api/generated';
import { formatPhone } from '@/components/clients/clientText';
import { formatNumber } from '@/utils/numbers';

const BYTES_PER_MEGABYTE = 1_000_000;

export const FILE_LIMITS_TEXT = `${formatNumber(LIMITS.contactImportRows)} contacts or ${LIMITS.contactImportBytes / BYTES_PER_MEGABYTE} MB`;

const REFUSAL_TEXTS: Record<ImportRefusalReason, (row: ImportedRow) => string> = {
  name_missing: () => 'The name is missing.',
  name_too_long: () => `The name is over ${LIMITS.nameLength} characters.`,
  notes_too_long: () => `The notes are over ${formatNumber(LIMITS.noteLength)} characters.`,
  phone_invalid: ({ phone }) => `“${phone}” isn't a phone number.`,
  phone_rounded: () => 'The spreadsheet rounded this phone number. Set its column to Text.',
  cells_misaligned: () => 'A stray comma or quotation mark moved the cells.',
};

/** Says why a row is left out, or gives the phone number of one that is added. */
export function describeRow(row: ImportedRow): string {
  const { refusalReason, duplicateOf, phone } = row;
  if (refusalReason) return REFUSAL_TEXTS[refusalReason](row);
  if (!duplicateOf) return phone ? formatPhone(phone) : 'No phone number';
  return duplicateOf.rowNumber === null
    ? `Already saved as ${duplicateOf.name}`
    : `Same as row ${duplicateOf.rowNumber}, ${duplicateOf.name}`;
}

/** Says why a whole file was refused, and what to do about it. */
export function describeFileError(error: unknown): string {
  if (hasErrorCode(error, 'payload_too_large', 'import_too_many_rows'))
    return `This file is too big. Split it into parts of up to ${FILE_LIMITS_TEXT}.`;
  if (hasErrorCode(error, 'import_malformed'))
    return 'A quotation mark in this file is never closed. Open it in your spreadsheet app and save it as CSV again.';
  return getErrorMessage(error);
}
