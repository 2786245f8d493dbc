import { Controller, Post, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { ApiFileBody, UploadedBuffer } from '../http/file-upload.js';
import { LIMITS } from '../http/limits.js';
import {
  type ContactImport,
  type ContactImportQuery,
  contactImportQuerySchema,
  contactImportSchema,
} from './contact-import.schemas.js';
import { ContactImportService } from './contact-import.service.js';

@Controller('businesses/:businessId/contacts/import')
export class ContactImportController {
  constructor(private readonly contactImport: ContactImportService) {}

  @Post('preview')
  @ApiFileBody()
  @Endpoint({
    summary: 'Report what importing a CSV file would do, without changing anything',
    access: 'clients',
    tags: ['contacts'],
    response: contactImportSchema,
  })
  previewContactImport(
    @CurrentMember() member: Member,
    @Query({ schema: contactImportQuerySchema }) { regionCode }: ContactImportQuery,
    @UploadedBuffer(LIMITS.contactImportBytes) file: Buffer,
  ): Promise<ContactImport> {
    return this.contactImport.previewImport(member, { file, regionCode });
  }

  @Post()
  @ApiFileBody()
  @Endpoint({
    summary: 'Add the new contacts of a CSV file; importing it again adds nothing',
    access: 'clients',
    tags: ['clients'],
    response: contactImportSchema,
  })
  importContacts(
    @CurrentMember() member: Member,
    @Query({ schema: contactImportQuerySchema }) { regionCode }: ContactImportQuery,
    @UploadedBuffer(LIMITS.contactImportBytes) file: Buffer,
  ): Promise<ContactImport> {
    return this.contactImport.importContacts(member, { file, regionCode });
  }
}
