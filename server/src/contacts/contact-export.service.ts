import { Injectable, type StreamableFile } from '@nestjs/common';
import { satisfiesRule } from '../access/access-rule.js';
import type { Member } from '../access/principals.js';
import { createCsvResponse, type CsvRow } from '../csv/csv-response.js';
import { Clock } from '../time/clock.js';
import { formatLocalDate } from '../time/zoned-time.js';
import { ContactExportRepository } from './contact-export.repository.js';

@Injectable()
export class ContactExportService {
  constructor(
    private readonly repository: ContactExportRepository,
    private readonly clock: Clock,
  ) {}

  exportContacts(member: Member): StreamableFile {
    const includesNotes = satisfiesRule(member, 'notes');
    return createCsvResponse({
      fileName: `contacts-${formatLocalDate(this.clock.getNow(), member.timeZone)}.csv`,
      columns: includesNotes ? ['Name', 'Phone', 'Notes', 'Team notes'] : ['Name', 'Phone'],
      rowBatches: this.iterateRowBatches(member.businessId, includesNotes),
    });
  }

  private async *iterateRowBatches(
    businessId: string,
    includesNotes: boolean,
  ): AsyncGenerator<CsvRow[]> {
    for await (const contacts of this.repository.iterateContactBatches(businessId)) {
      yield contacts.map(({ name, phone, notes, teamNotes }) =>
        includesNotes ? [name, phone, notes, teamNotes] : [name, phone],
      );
    }
  }
}
