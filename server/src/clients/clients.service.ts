import { Injectable } from '@nestjs/common';
import { satisfiesRule } from '../access/access-rule.js';
import type { Member } from '../access/principals.js';
import { CardsService } from '../cards/cards.service.js';
import { type Page, toPage } from '../http/pagination.js';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import { ClientListRepository } from './client-list.repository.js';
import { ClientsRepository } from './clients.repository.js';
import type {
  ClientDetail,
  ClientsQuery,
  ClientSummary,
  ClientVisit,
  ClientVisitsQuery,
} from './clients.schemas.js';

@Injectable()
export class ClientsService {
  constructor(
    private readonly clientList: ClientListRepository,
    private readonly repository: ClientsRepository,
    private readonly cards: CardsService,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async listClients(member: Member, query: ClientsQuery): Promise<Page<ClientSummary>> {
    const rows = await this.clientList.listClients(member.businessId, query);
    return toPage(rows, query.limit, {
      getKey: (row) => [row.searchName, row.id],
      toItem: (row) => ({
        ...this.photos.toPerson(row),
        kind: row.kind,
        lastVisitAt: row.lastVisitAt && formatZonedInstant(row.lastVisitAt, member.timeZone),
      }),
    });
  }

  async getClient(member: Member, clientId: string): Promise<ClientDetail> {
    const { businessId, timeZone } = member;
    const client = await this.repository.getClient(businessId, clientId);
    const [totals, upcomingBookings, card] = await Promise.all([
      this.repository.getTotals(client),
      this.repository.listUpcomingBookings(client, this.clock.getNow()),
      client.kind === 'customer' ? this.cards.findCard({ businessId, customerId: clientId }) : null,
    ]);
    return {
      ...this.photos.toPerson(client),
      kind: client.kind,
      firstVisitAt: totals.firstVisitAt && formatZonedInstant(totals.firstVisitAt, timeZone),
      lastVisitAt: totals.lastVisitAt && formatZonedInstant(totals.lastVisitAt, timeZone),
      visitCount: totals.visitCount,
      noShowCount: totals.noShowCount,
      totalSpentCents: satisfiesRule(member, 'sales') ? totals.totalSpentCents : null,
      card,
      upcomingBookings: upcomingBookings.map((booking) => ({
        ...booking,
        start: formatZonedInstant(booking.start, timeZone),
        end: formatZonedInstant(booking.end, timeZone),
      })),
    };
  }

  async listVisits(
    member: Member,
    clientId: string,
    query: ClientVisitsQuery,
  ): Promise<Page<ClientVisit>> {
    const client = await this.repository.getClient(member.businessId, clientId);
    const rows = await this.repository.listVisits(client, query);
    return toPage(rows, query.limit, {
      getKey: (row) => [row.paidAt, row.id],
      toItem: (row) => ({
        chargeId: row.id,
        paidAt: formatZonedInstant(row.paidAt, member.timeZone),
        serviceNames: row.services.map((service) => service.name),
        staffName: row.staffName,
        outcome: row.outcome,
        usedReward: row.rewardId !== null,
        amountCents: satisfiesRule(member, 'sales') ? row.amountCents : null,
      }),
    });
  }
}
