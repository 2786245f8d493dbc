import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { type BusinessSummary, businessSummaryPageSchema } from '../discovery/discovery.schemas.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type FavouriteListQuery,
  favouriteListQuerySchema,
  type FavouriteState,
  favouriteStateSchema,
} from './favourites.schemas.js';
import { FavouritesService } from './favourites.service.js';

@Controller('favourites')
export class FavouritesController {
  constructor(private readonly favourites: FavouritesService) {}

  @Get()
  @Endpoint({
    summary: "List the caller's favourite businesses, last saved first",
    access: 'user',
    tags: ['favourites', 'businesses', 'cards', 'reviews', 'schedules'],
    response: businessSummaryPageSchema,
  })
  listFavourites(
    @CurrentUser() user: SessionUser,
    @Query({ schema: favouriteListQuerySchema }) query: FavouriteListQuery,
  ): Promise<Page<BusinessSummary>> {
    return this.favourites.listFavourites(user.id, query);
  }

  @Put(':businessId')
  @Endpoint({
    summary: "Add a business to the caller's favourites",
    access: 'user',
    tags: ['favourites'],
    response: favouriteStateSchema,
  })
  addFavourite(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
  ): Promise<FavouriteState> {
    return this.favourites.addFavourite(user.id, businessId);
  }

  @Delete(':businessId')
  @Endpoint({
    summary: "Remove a business from the caller's favourites",
    access: 'user',
    tags: ['favourites'],
    response: favouriteStateSchema,
  })
  removeFavourite(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
  ): Promise<FavouriteState> {
    return this.favourites.removeFavourite(user.id, businessId);
  }
}
