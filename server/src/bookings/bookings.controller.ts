import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import { BookingChangesService } from './booking-changes.service.js';
import { BookingCreationService } from './booking-creation.service.js';
import {
  type Booking,
  type BookingPageQuery,
  bookingPageQuerySchema,
  bookingPageSchema,
  bookingSchema,
  type CreateBookingRequest,
  createBookingSchema,
  type MoveBookingRequest,
  moveBookingSchema,
  type MyBookingsQuery,
  myBookingsQuerySchema,
  type SetBookingStatusRequest,
  setBookingStatusSchema,
} from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly creation: BookingCreationService,
    private readonly changes: BookingChangesService,
  ) {}

  @Post('bookings')
  @Endpoint({
    summary: 'Book for oneself or, with the agenda permission, for a client',
    access: 'user',
    tags: ['bookings', 'clients'],
    response: bookingSchema,
  })
  createBooking(
    @CurrentUser() user: SessionUser,
    @Body({ schema: createBookingSchema }) body: CreateBookingRequest,
  ): Promise<Booking> {
    return this.creation.createBooking(user, body);
  }

  @Get('bookings')
  @Endpoint({
    summary: "List the caller's upcoming or past bookings",
    access: 'user',
    tags: ['bookings'],
    response: bookingPageSchema,
  })
  listMyBookings(
    @CurrentUser() user: SessionUser,
    @Query({ schema: myBookingsQuerySchema }) query: MyBookingsQuery,
  ): Promise<Page<Booking>> {
    return this.bookings.listMyBookings(user.id, query);
  }

  @Get('bookings/:bookingId')
  @Endpoint({
    summary: 'Read a booking as its customer or as a member of its business',
    access: 'user',
    tags: ['bookings', 'charges'],
    response: bookingSchema,
  })
  getBooking(
    @CurrentUser() user: SessionUser,
    @IdParam('bookingId') bookingId: string,
  ): Promise<Booking> {
    return this.bookings.getBooking(user.id, bookingId);
  }

  @Patch('bookings/:bookingId')
  @Endpoint({
    summary:
      'Move a booking to another time or member, as its customer or with the agenda permission',
    access: 'user',
    tags: ['bookings', 'clients'],
    response: bookingSchema,
  })
  moveBooking(
    @CurrentUser() user: SessionUser,
    @IdParam('bookingId') bookingId: string,
    @Body({ schema: moveBookingSchema }) body: MoveBookingRequest,
  ): Promise<Booking> {
    return this.changes.moveBooking(user.id, bookingId, body);
  }

  @Post('bookings/:bookingId/cancel')
  @Endpoint({
    summary: 'Cancel a booking, as its customer or with the agenda permission',
    access: 'user',
    tags: ['bookings', 'clients'],
    response: bookingSchema,
  })
  cancelBooking(
    @CurrentUser() user: SessionUser,
    @IdParam('bookingId') bookingId: string,
  ): Promise<Booking> {
    return this.changes.cancelBooking(user.id, bookingId);
  }

  @Put('bookings/:bookingId/status')
  @Endpoint({
    summary: 'Mark a booking done or no-show, or undo that; needs the agenda permission',
    access: 'user',
    tags: ['bookings', 'clients'],
    response: bookingSchema,
  })
  setBookingStatus(
    @CurrentUser() user: SessionUser,
    @IdParam('bookingId') bookingId: string,
    @Body({ schema: setBookingStatusSchema }) body: SetBookingStatusRequest,
  ): Promise<Booking> {
    return this.changes.setBookingStatus(user.id, bookingId, body);
  }

  @Get('businesses/:businessId/staff/:staffId/bookings')
  @Endpoint({
    summary: "List a member's future bookings, soonest first",
    access: 'member',
    tags: ['bookings'],
    response: bookingPageSchema,
  })
  listMemberBookings(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
    @Query({ schema: bookingPageQuerySchema }) query: BookingPageQuery,
  ): Promise<Page<Booking>> {
    return this.bookings.listMemberBookings(member, staffId, query);
  }
}
