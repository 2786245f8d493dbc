import { Injectable } from '@nestjs/common';
import { getChargeStatus } from '../charges/charge-status.js';
import type { BookingRow } from '../database/tables/bookings.js';
import { type Page, toPage } from '../http/pagination.js';
import { PhotosService } from '../photos/photos.service.js';
import { sumMinutes } from '../slots/slot-rules.js';
import { Clock } from '../time/clock.js';
import type { InstantBounds } from '../time/time-ranges.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import type { BookingRecord, ClientFields } from './booking-records.repository.js';
import {
  type BookingCaller,
  canChangeBooking,
  canManageAgenda,
  isChargeable,
  listSettableStatuses,
} from './booking-rules.js';
import type { Booking, BookingClient, BookingCore } from './bookings.schemas.js';

export type BookingCoreFields = Pick<
  BookingRow,
  'id' | 'staffId' | 'status' | 'services' | 'customerId' | 'contactId'
> &
  InstantBounds;

export function toBookingCore(booking: BookingCoreFields, timeZone: string): BookingCore {
  const { id, staffId, status, services } = booking;
  return {
    id,
    staffId,
    start: formatZonedInstant(booking.start, timeZone),
    end: formatZonedInstant(booking.end, timeZone),
    status,
    services,
    totalCents: services.reduce((totalCents, { priceCents }) => totalCents + priceCents, 0),
    totalMinutes: sumMinutes(services),
  };
}

@Injectable()
export class BookingPresenter {
  constructor(
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  toBooking(record: BookingRecord, caller: BookingCaller): Booking {
    const { booking, business, staffName, staffPhotoId } = record;
    return {
      ...toBookingCore(booking, business.timeZone),
      businessId: business.id,
      business: { ...business, isClosed: business.closedAt !== null },
      staff: this.photos.toPerson({ id: booking.staffId, name: staffName, photoId: staffPhotoId }),
      serviceIds: booking.services.map((service) => service.id),
      customerId: booking.customerId,
      contactId: booking.contactId,
      createdAt: formatZonedInstant(booking.createdAt, business.timeZone),
      canChange: canChangeBooking(booking, caller, this.clock.getNow()),
      details: this.toDetails(record, caller),
    };
  }

  toBookingPage(records: BookingRecord[], limit: number, caller: BookingCaller): Page<Booking> {
    return toPage(records, limit, {
      getKey: ({ booking }) => [booking.start, booking.id],
      toItem: (record) => this.toBooking(record, caller),
    });
  }

  toClient(booking: BookingCoreFields, { clientName, clientPhotoId }: ClientFields): BookingClient {
    const id = booking.customerId ?? booking.contactId;
    if (!id) throw new Error(`bookingId ${booking.id} must have a customerId or a contactId`);
    return {
      id,
      name: clientName,
      photoUrl: this.photos.getThumbnailUrl(clientPhotoId),
      kind: booking.customerId ? 'customer' : 'contact',
    };
  }

  private toDetails(record: BookingRecord, caller: BookingCaller): Booking['details'] {
    if (!caller.member) return null;
    const { booking, charge } = record;
    const now = this.clock.getNow();
    const isPaid = charge?.status === 'paid';
    return {
      client: this.toClient(booking, record),
      isClientDeleted: record.isClientDeleted,
      charge: charge && { id: charge.id, status: getChargeStatus(charge, now) },
      canCharge: !isPaid && isChargeable(booking) && caller.member.permissions.includes('charge'),
      settableStatuses: canManageAgenda(caller) ? listSettableStatuses(booking, isPaid, now) : [],
    };
  }
}
