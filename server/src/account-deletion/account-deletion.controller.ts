import { Controller, Delete, Get } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import { type DeletionPreview, deletionPreviewSchema } from './account-deletion.schemas.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { DeletionPreviewService } from './deletion-preview.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(
    private readonly deletion: AccountDeletionService,
    private readonly preview: DeletionPreviewService,
  ) {}

  @Get('deletion-preview')
  @Endpoint({
    summary: "Read what deleting the caller's account would close, cancel and lose",
    access: 'user',
    tags: ['account', 'bookings', 'cards'],
    response: deletionPreviewSchema,
  })
  getAccountDeletionPreview(@CurrentUser() user: SessionUser): Promise<DeletionPreview> {
    return this.preview.getPreview(user.id);
  }

  @Delete()
  @Endpoint({
    summary: "Delete the caller's account, end its sessions and close the businesses that it owns",
    access: 'user',
    tags: ['account'],
    response: emptyResponseSchema,
  })
  deleteAccount(@CurrentUser() user: SessionUser): Promise<EmptyResponse> {
    return this.deletion.deleteAccount(user.id);
  }
}
