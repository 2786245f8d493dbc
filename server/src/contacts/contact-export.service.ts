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
      rows: this.iterateRows(member.businessId, includesNotes),
    });
  }

  private async *iterateRows(businessId: string, includesNotes: boolean): AsyncGenerator<CsvRow> {
    for await (const contact of this.repository.iterateContacts(businessId)) {
      const { name, phone, notes, teamNotes } = contact;
      yield includesNotes ? [name, phone, notes, teamNotes] : [name, phone];
    }
  }
}
