import { Injectable } from '@nestjs/common';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Member } from '../access/principals.js';
import { BusinessEvents } from '../businesses/business-events.js';
import { BusinessLock } from '../businesses/business-lock.js';
import { BusinessesRepository } from '../businesses/businesses.repository.js';
import { findCoordinates } from '../businesses/coordinates.js';
import { reorderIds } from '../businesses/ordering.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import { LIMITS } from '../http/limits.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { encodePhoto, GALLERY_DIMENSIONS } from '../photos/encode-photo.js';
import { PhotosService } from '../photos/photos.service.js';
import { BusinessSettingsRepository } from './business-settings.repository.js';
import type {
  BusinessSettings,
  CreateServiceRequest,
  UpdateBusinessRequest,
  UpdateServiceRequest,
} from './business-settings.schemas.js';

@Injectable()
export class BusinessSettingsService {
  constructor(
    private readonly repository: BusinessSettingsRepository,
    private readonly businesses: BusinessesRepository,
    private readonly businessLock: BusinessLock,
    private readonly businessEvents: BusinessEvents,
    private readonly photos: PhotosService,
    private readonly transactions: TransactionManager,
  ) {}

  async getSettings(businessId: string): Promise<BusinessSettings> {
    const { photoIds, ...business } = await this.repository.getSettings(businessId);
    return {
      ...business,
      services: await this.businesses.listServices(businessId),
      photos: photoIds.map((photoId) => this.photos.toGalleryPhoto(photoId)),
    };
  }

  updateBusiness(businessId: string, changes: UpdateBusinessRequest): Promise<BusinessSettings> {
    return this.changeSettings(businessId, async () => {
      const current = await this.repository.getSettings(businessId);
      if (current.isCategoryLocked && changes.category && changes.category !== current.category) {
        throw new ProblemError(
          'category_locked',
          `category must stay ${current.category} after the first visit, received ${changes.category}`,
        );
      }
      const pin = findCoordinates(changes);
      const hasPinMoved = pin && (pin.lat !== current.lat || pin.lng !== current.lng);
      const timeZone =
        changes.timeZone ?? (hasPinMoved ? lookUpTimeZone(pin.lat, pin.lng) : current.timeZone);
      await this.businesses.updateBusiness(businessId, { ...changes, timeZone });
      this.businessEvents.emitScheduleChanged(businessId);
    });
  }

  createService(
    { businessId, userId }: Member,
    request: CreateServiceRequest,
  ): Promise<BusinessSettings> {
    const requestHash = hashRequest(userId, request);
    return this.changeSettings(businessId, async () => {
      const services = await this.businesses.listServices(businessId);
      const existingService = services.find(({ id }) => id === request.id);
      if (existingService) return assertSameRequest(existingService, requestHash);
      if (services.length >= LIMITS.servicesPerBusiness) {
        throw new ProblemError(
          'service_limit_reached',
          `businessId ${businessId} already has ${LIMITS.servicesPerBusiness} services`,
        );
      }
      const service = { ...request, businessId, position: services.length, requestHash };
      const isInserted = await this.businesses.insertService(service);
      if (!isInserted) throw new ProblemError('id_conflict', `id ${request.id} is already used`);
    });
  }

  updateService(
    businessId: string,
    serviceId: string,
    changes: UpdateServiceRequest,
  ): Promise<BusinessSettings> {
    return this.changeSettings(businessId, async () => {
      const isUpdated = await this.businesses.updateService(businessId, serviceId, changes);
      if (!isUpdated) throw createNotFoundError('serviceId', serviceId);
    });
  }

  reorderServices(businessId: string, serviceIds: string[]): Promise<BusinessSettings> {
    return this.changeSettings(businessId, async () => {
      const currentIds = (await this.businesses.listServices(businessId)).map(({ id }) => id);
      await this.businesses.setServiceOrder(
        businessId,
        reorderIds(currentIds, serviceIds, 'serviceId'),
      );
    });
  }

  async addPhoto(businessId: string, upload: Buffer, photoId?: string): Promise<BusinessSettings> {
    const images = await encodePhoto(upload, GALLERY_DIMENSIONS);
    return this.changeSettings(businessId, async () => {
      const { photoIds } = await this.repository.getSettings(businessId);
      if (photoId && photoIds.includes(photoId)) return;
      if (photoIds.length >= LIMITS.photosPerBusiness) {
        throw new ProblemError(
          'photo_limit_reached',
          `businessId ${businessId} already has ${LIMITS.photosPerBusiness} photos`,
        );
      }
      await this.repository.appendPhoto(businessId, await this.photos.storePhoto(images, photoId));
    });
  }

  reorderPhotos(businessId: string, photoIds: string[]): Promise<BusinessSettings> {
    return this.changeSettings(businessId, async () => {
      const { photoIds: currentIds } = await this.repository.getSettings(businessId);
      await this.repository.setPhotoOrder(businessId, reorderIds(currentIds, photoIds, 'photoId'));
    });
  }

  deletePhoto(businessId: string, photoId: string): Promise<BusinessSettings> {
    return this.changeSettings(businessId, async () => {
      const { photoIds } = await this.repository.getSettings(businessId);
      if (!photoIds.includes(photoId)) throw createNotFoundError('photoId', photoId);
      await this.photos.deletePhoto(photoId);
    });
  }

  private changeSettings(
    businessId: string,
    writeChanges: () => Promise<void>,
  ): Promise<BusinessSettings> {
    return this.transactions.runInTransaction(async () => {
      await this.businessLock.lockBusiness(businessId);
      await writeChanges();
      return this.getSettings(businessId);
    });
  }
}
