import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type BusinessDetail,
  businessDetailSchema,
  type BusinessSummary,
  businessSummaryPageSchema,
  type DiscoverQuery,
  discoverQuerySchema,
  type OriginQuery,
  originQuerySchema,
} from './discovery.schemas.js';
import { DiscoveryService } from './discovery.service.js';

// These routes omit the `favourites` tag: the app patches `isFavourite` instead of refetching.
@Controller('businesses')
export class DiscoveryController {
  constructor(private readonly discovery: DiscoveryService) {}

  @Get()
  @Endpoint({
    summary: 'List businesses nearest first, or alphabetically without lat and lng',
    access: 'user',
    tags: ['businesses', 'cards', 'reviews', 'schedules'],
    response: businessSummaryPageSchema,
  })
  listBusinesses(
    @CurrentUser() user: SessionUser,
    @Query({ schema: discoverQuerySchema }) query: DiscoverQuery,
  ): Promise<Page<BusinessSummary>> {
    return this.discovery.listBusinesses(user.id, query);
  }

  @Get(':businessId')
  @Endpoint({
    summary: "Read a business's page as the caller sees it",
    access: 'user',
    tags: ['businesses', 'cards', 'reviews', 'schedules', 'team'],
    response: businessDetailSchema,
  })
  getBusiness(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Query({ schema: originQuerySchema }) query: OriginQuery,
  ): Promise<BusinessDetail> {
    return this.discovery.getBusiness(user.id, businessId, query);
  }
}
