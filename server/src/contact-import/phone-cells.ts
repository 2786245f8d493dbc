import { findPhoneNumber } from '../http/phone-number.js';

/** One number, or other text, from a phone column. */
export interface PhoneEntry {
  columnIndex: number;
  text: string;
}

/** What people type for "no number": only punctuation, "n/a", "none", "no phone" and the like. */
const PLACEHOLDER =
  /^([^\p{L}\p{N}]*|#?n[./]?a\.?|nan|none|null|nil|unknown|tbd|x+|no( (phone|number))?)$/iu;
const SCIENTIFIC_NOTATION = /^\d+([.,]\d+)?e\+?\d+$/i;
/** A phone column that a spreadsheet formatted as numbers: 2125550142.00 or 2,125,550,142. */
const FORMATTED_NUMBER = /^(\d{7,}|\d{1,3}(?:,\d{3}){2,})(?:[.,]0{1,2})?$/;
/** Google Contacts joins the numbers of one label with this. */
const LIST_SEPARATOR = ':::';

export function splitPhoneCell(cell: string, columnIndex: number): PhoneEntry[] {
  return cell
    .split(LIST_SEPARATOR)
    .map((text) => ({ columnIndex, text: text.trim() }))
    .filter(({ text }) => !PLACEHOLDER.test(text));
}

export function isRoundedNumber(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

/** Returns the first of `entries` that is a possible number, as E.164, and the other entries. */
export function findPhone(
  entries: PhoneEntry[],
  regionCode?: string,
): { phone: string; otherEntries: PhoneEntry[] } | undefined {
  for (const [index, { text }] of entries.entries()) {
    if (isRoundedNumber(text)) continue;
    const digits = FORMATTED_NUMBER.exec(text)?.[1]?.replaceAll(',', '');
    const parsed = findPhoneNumber(digits ?? text.replaceAll(/\s/g, ' '), regionCode);
    if (!parsed) continue;
    // E.164 has no extension, so such an entry also stays among the others.
    return {
      phone: parsed.number,
      otherEntries: parsed.ext ? entries : entries.toSpliced(index, 1),
    };
  }
  return undefined;
}
