import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { satisfiesRule } from '../access/access-rule.js';
import type { Member } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { ContactsRepository } from '../contacts/contacts.repository.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { Clock } from '../time/clock.js';
import { findContactColumns, listColumnIndexes } from './contact-columns.js';
import { ContactImportRepository } from './contact-import.repository.js';
import type { ContactImport, ImportedRow } from './contact-import.schemas.js';
import { parseContactRow, type ParsedRow } from './parse-contact-row.js';
import { readContactTable } from './read-contact-table.js';
import { RowClassifier } from './row-classifier.js';

const BATCH_SIZE = 500;

interface Upload {
  file: Buffer;
  regionCode?: string;
}

function countRows(rows: ImportedRow[], status: ImportedRow['status']): number {
  return rows.filter((row) => row.status === status).length;
}

@Injectable()
export class ContactImportService {
  constructor(
    private readonly repository: ContactImportRepository,
    private readonly contacts: ContactsRepository,
    private readonly businessLock: BusinessLock,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  previewImport(member: Member, upload: Upload): Promise<ContactImport> {
    const classifier = new RowClassifier();
    return this.processFile(member, upload, (batch) =>
      this.classifyBatch(member.businessId, batch, classifier),
    );
  }

  /**
   * Commits batch by batch, so that bookings never wait long for the business lock. After an
   * interruption, importing the same file adds the remaining rows.
   */
  importContacts(member: Member, upload: Upload): Promise<ContactImport> {
    const { businessId } = member;
    const classifier = new RowClassifier();
    return this.processFile(member, upload, (batch) =>
      this.transactions.runInTransaction(async () => {
        await this.businessLock.lockBusiness(businessId);
        const rows = await this.classifyBatch(businessId, batch, classifier);
        await this.insertRows(
          businessId,
          batch.filter((_row, index) => rows[index]?.status === 'added'),
        );
        return rows;
      }),
    );
  }

  private async processFile(
    member: Member,
    { file, regionCode }: Upload,
    processBatch: (batch: ParsedRow[]) => Promise<ImportedRow[]>,
  ): Promise<ContactImport> {
    const { headers, delimiter, rows: tableRows } = readContactTable(file);
    const fileColumns = findContactColumns(headers);
    const columns = satisfiesRule(member, 'notes') ? fileColumns : { ...fileColumns, notes: [] };
    const format = { headers, delimiter, columns, regionCode };

    const rows: ImportedRow[] = [];
    for (let offset = 0; offset < tableRows.length; offset += BATCH_SIZE) {
      const batch = tableRows.slice(offset, offset + BATCH_SIZE);
      rows.push(...(await processBatch(batch.map((row) => parseContactRow(row, format)))));
    }
    const usedIndexes = new Set(listColumnIndexes(columns));
    return {
      addedCount: countRows(rows, 'added'),
      duplicateCount: countRows(rows, 'duplicate'),
      refusedCount: countRows(rows, 'refused'),
      ignoredColumns: headers
        .map((header) => header.trim())
        .filter((header, index) => header !== '' && !usedIndexes.has(index)),
      rows,
    };
  }

  private async classifyBatch(
    businessId: string,
    batch: ParsedRow[],
    classifier: RowClassifier,
  ): Promise<ImportedRow[]> {
    const matchedRows = await this.repository.matchExistingContacts(businessId, batch);
    return matchedRows.map((row) => classifier.classifyRow(row));
  }

  private insertRows(businessId: string, rows: ParsedRow[]): Promise<void> {
    const sharedFields = { businessId, requestHash: '', createdAt: this.clock.getNow() };
    return this.contacts.insertContacts(
      rows.map(({ name, phone, notes }) => ({
        ...sharedFields,
        id: randomUUID(),
        name,
        phone,
        notes,
      })),
    );
  }
}
