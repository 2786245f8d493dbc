import { Body, Controller, Delete, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { ApiFileBody, UploadedBuffer } from '../http/file-upload.js';
import { type CreateQuery, createQuerySchema } from '../http/idempotency.js';
import { IdParam } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import {
  type BusinessSettings,
  businessSettingsSchema,
  type CreateServiceRequest,
  createServiceSchema,
  type ReorderPhotosRequest,
  reorderPhotosSchema,
  type ReorderServicesRequest,
  reorderServicesSchema,
  type UpdateBusinessRequest,
  updateBusinessSchema,
  type UpdateServiceRequest,
  updateServiceSchema,
} from './business-settings.schemas.js';
import { BusinessSettingsService } from './business-settings.service.js';

const OWNER_ROUTE = { access: 'owner', response: businessSettingsSchema } as const;

@Controller('businesses/:businessId')
export class BusinessSettingsController {
  constructor(private readonly settings: BusinessSettingsService) {}

  @Get('settings')
  @Endpoint({
    ...OWNER_ROUTE,
    summary: "Read a business's details, services and photos for editing",
    tags: ['businesses'],
  })
  getBusinessSettings(@CurrentMember() owner: Member): Promise<BusinessSettings> {
    return this.settings.getSettings(owner.businessId);
  }

  @Patch()
  @Endpoint({
    ...OWNER_ROUTE,
    summary: "Change a business's details, pin, time zone or hours",
    tags: ['businesses', 'account', 'bookings', 'schedules', 'sales'],
  })
  updateBusiness(
    @CurrentMember() owner: Member,
    @Body({ schema: updateBusinessSchema }) body: UpdateBusinessRequest,
  ): Promise<BusinessSettings> {
    return this.settings.updateBusiness(owner.businessId, body);
  }

  @Post('services')
  @Endpoint({
    ...OWNER_ROUTE,
    summary: 'Add a service to the end of the menu',
    tags: ['businesses'],
  })
  createService(
    @CurrentMember() owner: Member,
    @Body({ schema: createServiceSchema }) body: CreateServiceRequest,
  ): Promise<BusinessSettings> {
    return this.settings.createService(owner, body);
  }

  @Patch('services/:serviceId')
  @Endpoint({
    ...OWNER_ROUTE,
    summary: 'Edit, deactivate or reactivate a service',
    tags: ['businesses', 'schedules'],
  })
  updateService(
    @CurrentMember() owner: Member,
    @IdParam('serviceId') serviceId: string,
    @Body({ schema: updateServiceSchema }) body: UpdateServiceRequest,
  ): Promise<BusinessSettings> {
    return this.settings.updateService(owner.businessId, serviceId, body);
  }

  @Put('services/order')
  @Endpoint({ ...OWNER_ROUTE, summary: 'Reorder the menu', tags: ['businesses'] })
  reorderServices(
    @CurrentMember() owner: Member,
    @Body({ schema: reorderServicesSchema }) body: ReorderServicesRequest,
  ): Promise<BusinessSettings> {
    return this.settings.reorderServices(owner.businessId, body.serviceIds);
  }

  @Post('photos')
  @ApiFileBody()
  @Endpoint({
    ...OWNER_ROUTE,
    summary: 'Add a photo to the end of the gallery',
    tags: ['businesses'],
  })
  addBusinessPhoto(
    @CurrentMember() owner: Member,
    @Query({ schema: createQuerySchema }) query: CreateQuery,
    @UploadedBuffer(LIMITS.photoBytes) upload: Buffer,
  ): Promise<BusinessSettings> {
    return this.settings.addPhoto(owner.businessId, upload, query.id);
  }

  @Put('photos/order')
  @Endpoint({ ...OWNER_ROUTE, summary: 'Reorder the gallery', tags: ['businesses'] })
  reorderBusinessPhotos(
    @CurrentMember() owner: Member,
    @Body({ schema: reorderPhotosSchema }) body: ReorderPhotosRequest,
  ): Promise<BusinessSettings> {
    return this.settings.reorderPhotos(owner.businessId, body.photoIds);
  }

  @Delete('photos/:photoId')
  @Endpoint({ ...OWNER_ROUTE, summary: 'Delete a photo from the gallery', tags: ['businesses'] })
  deleteBusinessPhoto(
    @CurrentMember() owner: Member,
    @IdParam('photoId') photoId: string,
  ): Promise<BusinessSettings> {
    return this.settings.deletePhoto(owner.businessId, photoId);
  }
}
