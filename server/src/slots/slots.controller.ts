import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import {
  type Availability,
  type AvailabilityQuery,
  availabilityQuerySchema,
  availabilitySchema,
  type SlotList,
  slotListSchema,
  type SlotsQuery,
  slotsQuerySchema,
} from './slots.schemas.js';
import { SlotsService } from './slots.service.js';

@Controller('businesses/:businessId')
export class SlotsController {
  constructor(private readonly slots: SlotsService) {}

  @Get('slots')
  @Endpoint({
    summary: "List one day's free start times",
    access: 'user',
    tags: ['bookings', 'schedules', 'businesses', 'team'],
    response: slotListSchema,
  })
  listSlots(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Query({ schema: slotsQuerySchema }) query: SlotsQuery,
  ): Promise<SlotList> {
    return this.slots.listSlots(user.id, businessId, query);
  }

  @Get('availability')
  @Endpoint({
    summary: 'Read which days are available, full or closed, and who can be booked',
    access: 'user',
    tags: ['bookings', 'schedules', 'businesses', 'team'],
    response: availabilitySchema,
  })
  getAvailability(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Query({ schema: availabilityQuerySchema }) query: AvailabilityQuery,
  ): Promise<Availability> {
    return this.slots.getAvailability(user.id, businessId, query);
  }
}
