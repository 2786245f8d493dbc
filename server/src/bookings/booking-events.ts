import { Injectable } from '@nestjs/common';
import type { BookingRow } from '../database/tables/bookings.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { listChargeRooms, type Room } from '../realtime/realtime.schemas.js';
import { toZonedDateTime } from '../time/zoned-time.js';
import type { BookingRecord } from './booking-records.repository.js';

const TITLES_BY_TYPE = {
  booking_created: 'New booking',
  booking_moved: 'Booking moved',
  booking_cancelled: 'Booking cancelled',
} as const;

interface BookingChange {
  type: keyof typeof TITLES_BY_TYPE;
  /** The booking after the change. */
  record: BookingRecord;
  actorUserId: string;
  previousStaffId?: string;
}

/** For example "Classic cut, Beard trim with Marco on Thu, Jan 14 at 10:00 AM". */
function describeBooking({ booking, business, staffName }: BookingRecord): string {
  const serviceNames = booking.services.map((service) => service.name).join(', ');
  const start = toZonedDateTime(booking.start, business.timeZone);
  return `${serviceNames} with ${staffName} on ${start.toFormat("ccc, LLL d 'at' h:mm a", { locale: 'en-US' })}`;
}

/** What follows from a change to a booking, inside the transaction that makes it. */
@Injectable()
export class BookingEvents {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  emitBookingChanged({
    id,
    businessId,
    customerId,
  }: Pick<BookingRow, 'id' | 'businessId' | 'customerId'>): void {
    const rooms: Room[] = [`business:${businessId}`];
    if (customerId) rooms.push(`user:${customerId}`);
    this.realtime.emitAfterCommit(rooms, 'booking:changed', { bookingId: id, businessId });
  }

  emitChargeCancelled(chargeId: string, businessId: string): void {
    this.realtime.emitAfterCommit(listChargeRooms(chargeId, businessId), 'charge:changed', {
      chargeId,
    });
  }

  /** Notifies the customer, the owner and the booked member, except whoever made the change. */
  async announceChange(change: BookingChange): Promise<void> {
    this.emitBookingChanged(change.record.booking);
    await this.notifyCustomer(change);
    await this.notifyBusiness(change);
  }

  async notifyCustomer({ type, record, actorUserId }: BookingChange): Promise<void> {
    const { id, businessId, customerId, staffId } = record.booking;
    if (!customerId || customerId === actorUserId) return;
    await this.notifications.notifyCustomer({
      type,
      businessId,
      bookingId: id,
      title: TITLES_BY_TYPE[type],
      body: `${record.business.name}: ${describeBooking(record)}`,
      customerId,
      staffIds: [staffId],
    });
  }

  async notifyBusiness({
    type,
    record,
    actorUserId,
    previousStaffId,
  }: BookingChange): Promise<void> {
    const { id, businessId, customerId, contactId, staffId } = record.booking;
    await this.notifications.notifyBusiness({
      type,
      businessId,
      bookingId: id,
      title: TITLES_BY_TYPE[type],
      body: `${record.clientName}: ${describeBooking(record)}`,
      staffIds: previousStaffId ? [staffId, previousStaffId] : [staffId],
      clientId: customerId ?? contactId,
      actorUserId,
    });
  }
}
