import type { BusinessPhoto, BusinessSettings } from '@/api/generated';
import { type Handlers, requireRecord } from '../operations';
import type { AccountFeature } from './AccountFeature';
import { buildMembership, type BusinessFeature, TIME_ZONE } from './BusinessFeature';

export function buildPhoto(id: string): BusinessPhoto {
  return { id, thumbnailUrl: `/photos/${id}/thumbnail`, fullUrl: `/photos/${id}/full` };
}

function reorderRecords<Item extends { id: string }>(records: Item[], ids: string[]): Item[] {
  const namedRecords = ids.map((id) => requireRecord(records.find((record) => record.id === id)));
  return [...new Set([...namedRecords, ...records])];
}

export class BusinessSettingsFeature {
  settings: BusinessSettings;
  timeZoneAtPin = TIME_ZONE;

  constructor(
    private readonly account: AccountFeature,
    private readonly business: BusinessFeature,
  ) {
    const { staff, services, ...details } = business.profile;
    this.settings = {
      ...details,
      isCategoryLocked: false,
      services: services.map((service) => ({ ...service, active: true })),
      photos: [],
    };
  }

  readonly handlers: Handlers = {
    createBusiness: ({ body: { id, name, category } }) => {
      const membership = { ...buildMembership(), businessId: id, businessName: name, category };
      const others = this.account.user.memberships.filter(({ businessId }) => businessId !== id);
      this.account.updateUser({ memberships: [...others, membership] });
      return { ...this.business.profile, id, name, category };
    },
    getTimeZoneOptions: () => ({
      timeZoneAtPin: this.timeZoneAtPin,
      timeZones: ['America/New_York', 'America/Sao_Paulo', 'Asia/Tokyo', 'Europe/Madrid'],
    }),
    getBusinessSettings: () => this.settings,
    updateBusiness: ({ body }) => this.updateSettings(body),
    createService: ({ body }) => {
      const others = this.settings.services.filter(({ id }) => id !== body.id);
      return this.updateSettings({ services: [...others, { ...body, active: true }] });
    },
    updateService: ({ serviceId, body }) =>
      this.updateSettings({
        services: this.settings.services.map((service) =>
          service.id === serviceId ? { ...service, ...body } : service,
        ),
      }),
    reorderServices: ({ body }) =>
      this.updateSettings({ services: reorderRecords(this.settings.services, body.serviceIds) }),
    addBusinessPhoto: ({ id = 'upload' }) =>
      this.updateSettings({
        photos: [...this.settings.photos.filter((photo) => photo.id !== id), buildPhoto(id)],
      }),
    reorderBusinessPhotos: ({ body }) =>
      this.updateSettings({ photos: reorderRecords(this.settings.photos, body.photoIds) }),
    deleteBusinessPhoto: ({ photoId }) =>
      this.updateSettings({ photos: this.settings.photos.filter(({ id }) => id !== photoId) }),
  };

  updateSettings(changes: Partial<BusinessSettings>): BusinessSettings {
    this.settings = { ...this.settings, ...changes };
    return this.settings;
  }
}
