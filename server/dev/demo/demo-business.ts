import { randomUUID } from 'node:crypto';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { BusinessProfile } from '../../src/businesses/businesses.schemas.js';
import type { Charge, CreateChargeRequest } from '../../src/charges/charges.schemas.js';
import type { PaymentResult } from '../../src/payments/payments.schemas.js';
import { type ApiResponse, requireBody } from '../api-client.js';
import { type DevAccount, signInWithoutCode } from '../dev-accounts.js';
import type { BusinessDefinition } from './business-catalog.js';
import { toEmailAddress } from './people.js';

type ChargeFields = Partial<Omit<CreateChargeRequest, 'businessId' | 'serviceIds'>>;
type Service = BusinessProfile['services'][number];

/** One business, acting through its owner's session. */
export class DemoBusiness {
  readonly id: string;
  readonly url: string;

  private constructor(
    readonly definition: BusinessDefinition,
    readonly owner: DevAccount,
    private profile: BusinessProfile,
  ) {
    this.id = profile.id;
    this.url = `/businesses/${profile.id}`;
  }

  static async createBusiness(
    app: NestFastifyApplication,
    definition: BusinessDefinition,
  ): Promise<DemoBusiness> {
    const { name, target = toEmailAddress(name) } = definition.owner;
    const owner = await signInWithoutCode(app, { target, name, role: 'owner' });
    const profile = await requireBody<BusinessProfile>(
      owner.api.post('/businesses', {
        id: randomUUID(),
        name: definition.name,
        category: definition.category,
        address: definition.address,
        lat: definition.pin[0],
        lng: definition.pin[1],
        hours: definition.hours,
        services: definition.services.map(([serviceName, priceDollars, minutes]) => ({
          name: serviceName,
          priceCents: priceDollars * 100,
          minutes,
        })),
      }),
    );
    const business = new DemoBusiness(definition, owner, profile);
    const displayName = name.replace(/ .*/, '');
    await requireBody(
      owner.api.patch(`${business.url}/staff/${profile.staff[0]?.id}`, { displayName }),
    );
    for (const staffName of definition.staffNames)
      await business.postResource('staff', { displayName: staffName });
    await business.reloadProfile();
    return business;
  }

  async reloadProfile(): Promise<void> {
    this.profile = await requireBody(this.owner.api.get(`${this.url}/profile`));
  }

  getStaffId(displayName: string): string {
    const member = this.profile.staff.find((candidate) => candidate.displayName === displayName);
    if (!member)
      throw new Error(`displayName ${displayName} is not a member of ${this.profile.name}`);
    return member.id;
  }

  getServices(serviceNames: string[]): Service[] {
    return serviceNames.map((serviceName) => {
      const service = this.profile.services.find(({ name }) => name === serviceName);
      if (!service)
        throw new Error(`serviceName ${serviceName} is not offered by ${this.profile.name}`);
      return service;
    });
  }

  postResource<Body = ApiResponse['body']>(path: string, body?: object): Promise<Body> {
    return requireBody(this.owner.api.post(`${this.url}/${path}`, body));
  }

  createCharge(serviceNames: string[], fields: ChargeFields = {}): Promise<Charge> {
    const services = this.getServices(serviceNames);
    return requireBody(
      this.owner.api.post('/charges', {
        id: randomUUID(),
        businessId: this.id,
        serviceIds: services.map(({ id }) => id),
        subtotalCents: services.reduce((sum, { priceCents }) => sum + priceCents, 0),
        ...fields,
      }),
    );
  }

  async chargeCustomer(
    customer: DevAccount,
    serviceNames: string[],
    fields?: ChargeFields,
  ): Promise<PaymentResult> {
    const { id } = await this.createCharge(serviceNames, fields);
    return requireBody(customer.api.post(`/charges/${id}/pay`));
  }

  /** `caller` books for themselves, unless `fields` names a client. */
  async createBooking(
    caller: DevAccount,
    serviceNames: string[],
    fields: {
      id?: string;
      start: string;
      staffId?: string;
      contactId?: string;
      customerId?: string;
    },
  ): Promise<void> {
    const serviceIds = this.getServices(serviceNames).map(({ id }) => id);
    await requireBody(
      caller.api.post('/bookings', {
        id: randomUUID(),
        businessId: this.id,
        serviceIds,
        ...fields,
      }),
    );
  }

  async saveReview(
    customer: DevAccount,
    [stars, text]: BusinessDefinition['reviews'][number],
  ): Promise<void> {
    await requireBody(customer.api.put(`${this.url}/review`, { stars, text }));
  }
}
