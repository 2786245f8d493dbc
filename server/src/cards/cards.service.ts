import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { ClientLinksRepository } from '../clients/client-links.repository.js';
import type { List } from '../http/output-schemas.js';
import { type Page, toPage } from '../http/pagination.js';
import { createNotFoundError } from '../http/problem.js';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import { toCard } from './card-mappers.js';
import { type CardKey, CardsRepository } from './cards.repository.js';
import type {
  Card,
  CardHistoryEntry,
  CardHistoryQuery,
  RedeemableReward,
  RedeemableRewardsQuery,
} from './cards.schemas.js';
import { RewardsRepository } from './rewards.repository.js';
import { VisitsRepository } from './visits.repository.js';

@Injectable()
export class CardsService {
  constructor(
    private readonly cards: CardsRepository,
    private readonly visits: VisitsRepository,
    private readonly rewards: RewardsRepository,
    private readonly clientLinks: ClientLinksRepository,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async listCards(customerId: string): Promise<List<Card>> {
    const now = this.clock.getNow();
    const cards = await this.cards.listCustomerCards(customerId);
    return { items: cards.map((card) => toCard(card, card.business, now)) };
  }

  async findCard(key: CardKey): Promise<Card | null> {
    const card = await this.cards.findCard(key);
    return card ? toCard(card, card.business, this.clock.getNow()) : null;
  }

  async listCardHistory(key: CardKey, query: CardHistoryQuery): Promise<Page<CardHistoryEntry>> {
    const [card, rows] = await Promise.all([
      this.cards.findCard(key),
      this.visits.listHistory(key, query),
    ]);
    if (!card) throw createNotFoundError('card for businessId', key.businessId);
    return toPage(rows, query.limit, {
      getKey: (row) => [row.paidAt, row.chargeId],
      toItem: (row) => ({ ...row, paidAt: formatZonedInstant(row.paidAt, card.business.timeZone) }),
    });
  }

  async listRedeemableRewards(
    { businessId }: Member,
    query: RedeemableRewardsQuery,
  ): Promise<Page<RedeemableReward>> {
    if (query.customerId) await this.clientLinks.assertCustomerLinked(businessId, query.customerId);
    const rows = await this.rewards.listRedeemableRewards(businessId, this.clock.getNow(), query);
    return toPage(rows, query.limit, {
      getKey: (row) => [row.earnedAt, row.id],
      toItem: ({ id, capCents, customer }) => ({
        id,
        capCents,
        customer: this.photos.toPerson(customer),
      }),
    });
  }
}
