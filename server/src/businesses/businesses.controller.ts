import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import {
  type BusinessProfile,
  businessProfileSchema,
  type CreateBusinessRequest,
  createBusinessSchema,
  type TimeZoneOptions,
  timeZoneOptionsSchema,
  type TimeZoneQuery,
  timeZoneQuerySchema,
} from './businesses.schemas.js';
import { BusinessesService } from './businesses.service.js';

@Controller()
export class BusinessesController {
  constructor(private readonly businesses: BusinessesService) {}

  @Post('businesses')
  @Endpoint({
    summary: 'Set up a business that the caller owns',
    access: 'user',
    tags: ['businesses', 'account'],
    response: businessProfileSchema,
  })
  createBusiness(
    @CurrentUser() user: SessionUser,
    @Body({ schema: createBusinessSchema }) body: CreateBusinessRequest,
  ): Promise<BusinessProfile> {
    return this.businesses.createBusiness(user, body);
  }

  @Get('businesses/:businessId/profile')
  @Endpoint({
    summary: "Read a business's details, active services and active members",
    access: 'member',
    tags: ['businesses', 'team'],
    response: businessProfileSchema,
  })
  getBusinessProfile(@CurrentMember() member: Member): Promise<BusinessProfile> {
    return this.businesses.getProfile(member.businessId);
  }

  @Get('time-zones')
  @Endpoint({
    summary: 'Look up the time zone of a pin, and list all time zones',
    access: 'user',
    tags: ['system'],
    response: timeZoneOptionsSchema,
  })
  getTimeZoneOptions(
    @Query({ schema: timeZoneQuerySchema }) query: TimeZoneQuery,
  ): TimeZoneOptions {
    return this.businesses.getTimeZoneOptions(query);
  }
}
