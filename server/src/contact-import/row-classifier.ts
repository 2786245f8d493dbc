import type { MatchedRow } from './contact-import.repository.js';
import type { ImportedRow } from './contact-import.schemas.js';

type Original = NonNullable<ImportedRow['duplicateOf']>;

/** Decides the status of one file's rows, which it must receive in order. */
export class RowClassifier {
  private readonly addedByPhone = new Map<string, Original>();
  private readonly addedBySearchName = new Map<string, Original>();

  classifyRow(row: MatchedRow): ImportedRow {
    const { rowNumber, name, phone, refusalReason } = row;
    const fields = { rowNumber, name, phone, refusalReason, duplicateOf: null };
    if (refusalReason) return { ...fields, status: 'refused' };

    const duplicateOf = this.findOriginal(row);
    if (duplicateOf) return { ...fields, status: 'duplicate', duplicateOf };

    if (phone) this.addedByPhone.set(phone, { name, rowNumber });
    this.addedBySearchName.set(row.searchName, { name, rowNumber });
    return { ...fields, status: 'added' };
  }

  private findOriginal({ phone, searchName, existingName }: MatchedRow): Original | undefined {
    const earlierRow = phone
      ? this.addedByPhone.get(phone)
      : this.addedBySearchName.get(searchName);
    if (earlierRow) return earlierRow;
    return existingName === null ? undefined : { name: existingName, rowNumber: null };
  }
}
