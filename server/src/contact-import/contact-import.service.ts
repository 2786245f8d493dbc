import { Injectable } from '@nestjs/common';
import { satisfiesRule } from '../access/access-rule.js';
import type { Member } from '../access/principals.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { ContactsRepository } from '../contacts/contacts.repository.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { Clock } from '../time/clock.js';
import { ContactImportRepository } from './contact-import.repository.js';
import type { ContactImport, ImportedRow } from './contact-import.schemas.js';
import { parseContactFile } from './parse-contact-file.js';
import type { ParsedRow } from './parse-contact-row.js';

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
        const addedRows = batch.filter((_row, index) => rows[index]?.status === 'added');
        await this.contacts.insertContacts(businessId, addedRows, this.clock.getNow());
        return rows;
      }),
    );
  }

  private async processFile(
    member: Member,
    { file, regionCode }: Upload,
    processBatch: (batch: ParsedRow[]) => Promise<ImportedRow[]>,
  ): Promise<ContactImport> {
    const includesNotes = satisfiesRule(member, 'notes');
    const parsedFile = await parseContactFile(file, { regionCode, includesNotes });

    const rows: ImportedRow[] = [];
    for (let offset = 0; offset < parsedFile.rows.length; offset += BATCH_SIZE) {
      rows.push(...(await processBatch(parsedFile.rows.slice(offset, offset + BATCH_SIZE))));
    }
    return {
      addedCount: countRows(rows, 'added'),
      duplicateCount: countRows(rows, 'duplicate'),
      refusedCount: countRows(rows, 'refused'),
      ignoredColumns: parsedFile.ignoredColumns,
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
}
