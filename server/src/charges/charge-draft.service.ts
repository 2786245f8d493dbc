import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BookingCheckoutRepository } from '../bookings/booking-checkout.repository.js';
import { BusinessesRepository } from '../businesses/businesses.repository.js';
import { snapshotServices } from '../businesses/service-snapshots.js';
import { calculateDiscountCents } from '../cards/loyalty-rules.js';
import { RewardsRepository } from '../cards/rewards.repository.js';
import { ClientLinksRepository } from '../clients/client-links.repository.js';
import type { BookingRow } from '../database/tables/bookings.js';
import type { ServiceSnapshot } from '../database/tables/businesses.js';
import type { RewardRow } from '../database/tables/loyalty.js';
import { ProblemError } from '../http/problem.js';
import { StaffRepository } from '../staff/staff.repository.js';
import { Clock } from '../time/clock.js';
import { addMilliseconds } from '../time/durations.js';
import { CHARGE_LIFETIME_MS } from './charge-status.js';
import type { NewCharge } from './charges.repository.js';
import type { CreateChargeRequest } from './charges.schemas.js';

function assertPayerMatchesBooking(
  booking: BookingRow,
  request: CreateChargeRequest,
  reward?: RewardRow,
): void {
  const isOtherContact = request.contactId !== undefined && request.contactId !== booking.contactId;
  const isOtherCustomer = reward !== undefined && reward.customerId !== booking.customerId;
  if (isOtherContact || isOtherCustomer || request.isWalkIn) {
    throw new ProblemError(
      'charge_for_another_customer',
      `bookingId ${booking.id} can be paid only by its own client`,
    );
  }
}

/** Turns a request into the row to insert: resolves its ids within the business and prices it. */
@Injectable()
export class ChargeDraftService {
  constructor(
    private readonly businesses: BusinessesRepository,
    private readonly staff: StaffRepository,
    private readonly bookings: BookingCheckoutRepository,
    private readonly rewards: RewardsRepository,
    private readonly clientLinks: ClientLinksRepository,
    private readonly clock: Clock,
  ) {}

  async draftCharge(
    member: Member,
    request: CreateChargeRequest,
  ): Promise<Omit<NewCharge, 'requestHash'>> {
    const { id, businessId, subtotalCents, bookingId, rewardId } = request;
    const booking = bookingId ? await this.bookings.getBooking(businessId, bookingId) : undefined;
    const reward = rewardId ? await this.rewards.getReward(businessId, rewardId) : undefined;
    if (request.contactId)
      await this.clientLinks.assertContactExists(businessId, request.contactId);
    if (request.staffId) await this.assertStaffActive(businessId, request.staffId);
    if (booking) assertPayerMatchesBooking(booking, request, reward);

    const services = await this.resolveServices(request, booking);
    const pricesCents = services.map((service) => service.priceCents);
    const discountCents = reward
      ? calculateDiscountCents(subtotalCents, pricesCents, reward.capCents)
      : 0;
    const contactId = request.contactId ?? booking?.contactId;
    const isPaidAtOnce = Boolean(contactId) || request.isWalkIn === true;
    const now = this.clock.getNow();
    return {
      id,
      businessId,
      staffId: request.staffId ?? booking?.staffId ?? member.staffId,
      enteredByStaffId: member.staffId,
      services,
      subtotalCents,
      discountCents,
      amountCents: subtotalCents - discountCents,
      rewardId,
      bookingId,
      customerId: reward?.customerId ?? booking?.customerId,
      contactId,
      status: isPaidAtOnce ? 'paid' : 'pending',
      createdAt: now,
      expiresAt: addMilliseconds(now, CHARGE_LIFETIME_MS),
      paidAt: isPaidAtOnce ? now : null,
    };
  }

  /** A booked service keeps its booked name and price, even if it was edited or deactivated since. */
  private async resolveServices(
    { businessId, serviceIds }: CreateChargeRequest,
    booking?: BookingRow,
  ): Promise<ServiceSnapshot[]> {
    const bookedServices = booking?.services ?? [];
    if (!serviceIds) return bookedServices;
    const currentServices = await this.businesses.listServices(businessId);
    return snapshotServices(
      [...bookedServices.map((service) => ({ ...service, active: true })), ...currentServices],
      serviceIds,
    );
  }

  private async assertStaffActive(businessId: string, staffId: string): Promise<void> {
    const { active } = await this.staff.getStaffMember(businessId, staffId);
    if (!active) throw new ProblemError('staff_inactive', `staffId ${staffId} is deactivated`);
  }
}
