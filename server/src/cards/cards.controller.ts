import { Controller, Get, Query } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { List } from '../http/output-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type Card,
  type CardHistoryEntry,
  cardHistoryPageSchema,
  type CardHistoryQuery,
  cardHistoryQuerySchema,
  cardListSchema,
  type RedeemableReward,
  redeemableRewardPageSchema,
  type RedeemableRewardsQuery,
  redeemableRewardsQuerySchema,
} from './cards.schemas.js';
import { CardsService } from './cards.service.js';

@Controller()
export class CardsController {
  constructor(private readonly cards: CardsService) {}

  @Get('cards')
  @Endpoint({
    summary: "List the caller's cards, last visited first",
    access: 'user',
    tags: ['cards'],
    response: cardListSchema,
  })
  listCards(@CurrentUser() user: SessionUser): Promise<List<Card>> {
    return this.cards.listCards(user.id);
  }

  @Get('cards/:businessId/history')
  @Endpoint({
    summary: "List the caller's visits and redemptions at a business",
    access: 'user',
    tags: ['cards'],
    response: cardHistoryPageSchema,
  })
  listCardHistory(
    @CurrentUser() user: SessionUser,
    @IdParam('businessId') businessId: string,
    @Query({ schema: cardHistoryQuerySchema }) query: CardHistoryQuery,
  ): Promise<Page<CardHistoryEntry>> {
    return this.cards.listCardHistory({ businessId, customerId: user.id }, query);
  }

  @Get('businesses/:businessId/rewards')
  @Endpoint({
    summary: 'List available rewards with their holders',
    access: 'charge',
    tags: ['charges'],
    response: redeemableRewardPageSchema,
  })
  listRedeemableRewards(
    @CurrentMember() member: Member,
    @Query({ schema: redeemableRewardsQuerySchema }) query: RedeemableRewardsQuery,
  ): Promise<Page<RedeemableReward>> {
    return this.cards.listRedeemableRewards(member, query);
  }
}
