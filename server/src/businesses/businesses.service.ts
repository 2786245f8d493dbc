import { Injectable } from '@nestjs/common';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { PERMISSIONS } from '../access/permissions.js';
import { requireName, type SessionUser } from '../access/principals.js';
import { TransactionManager } from '../database/transaction-manager.js';
import { assertSameRequest, hashRequest } from '../http/idempotency.js';
import { PhotosService } from '../photos/photos.service.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { Clock } from '../time/clock.js';
import { UsersRepository } from '../users/users.repository.js';
import { BusinessesRepository } from './businesses.repository.js';
import type {
  BusinessProfile,
  CreateBusinessRequest,
  TimeZoneOptions,
  TimeZoneQuery,
} from './businesses.schemas.js';

@Injectable()
export class BusinessesService {
  constructor(
    private readonly repository: BusinessesRepository,
    private readonly staff: StaffRepository,
    private readonly users: UsersRepository,
    private readonly photos: PhotosService,
    private readonly transactions: TransactionManager,
    private readonly clock: Clock,
  ) {}

  async createBusiness(
    user: SessionUser,
    request: CreateBusinessRequest,
  ): Promise<BusinessProfile> {
    const ownerName = requireName(user);
    const { services, timeZone = lookUpTimeZone(request.lat, request.lng), ...details } = request;
    const businessId = request.id;
    const requestHash = hashRequest(user.id, request);
    const createdAt = this.clock.getNow();

    await this.transactions.runInTransaction(async () => {
      await this.users.lockUser(user.id);
      const isInserted = await this.repository.insertBusiness({
        ...details,
        timeZone,
        ownerId: user.id,
        requestHash,
        createdAt,
      });
      if (!isInserted)
        return assertSameRequest(await this.repository.getBusiness(businessId), requestHash);

      await this.repository.insertServices(
        services.map((service, position) => ({ ...service, businessId, position })),
      );
      await this.staff.insertStaffMember({
        businessId,
        userId: user.id,
        displayName: ownerName,
        permissions: [...PERMISSIONS],
        position: 0,
        createdAt,
      });
    });
    return this.getProfile(businessId);
  }

  async getProfile(businessId: string): Promise<BusinessProfile> {
    const [business, services, staff] = await Promise.all([
      this.repository.getBusiness(businessId),
      this.repository.listServices(businessId),
      this.repository.listActiveStaff(businessId),
    ]);
    return {
      ...business,
      services: services.filter((service) => service.active),
      staff: staff.map((member) => ({
        ...member,
        photoUrl: this.photos.getThumbnailUrl(member.photoId),
      })),
    };
  }

  getTimeZoneOptions({ lat, lng }: TimeZoneQuery): TimeZoneOptions {
    const timeZoneAtPin = lookUpTimeZone(lat, lng);
    const timeZones = new Set([timeZoneAtPin, ...Intl.supportedValuesOf('timeZone')]);
    return { timeZoneAtPin, timeZones: [...timeZones].toSorted() };
  }
}
