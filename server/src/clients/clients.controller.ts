import { Controller, Get, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type ClientDetail,
  clientDetailSchema,
  type ClientName,
  clientNamePageSchema,
  type ClientsQuery,
  clientsQuerySchema,
  type ClientSummary,
  clientSummaryPageSchema,
  type ClientVisit,
  clientVisitPageSchema,
  type ClientVisitsQuery,
  clientVisitsQuerySchema,
} from './clients.schemas.js';
import { ClientsService } from './clients.service.js';

@Controller('businesses/:businessId')
export class ClientsController {
  constructor(private readonly clients: ClientsService) {}

  @Get('client-names')
  @Endpoint({
    summary: 'Search the names of customers and contacts, to pick one for a charge or booking',
    access: { anyOf: ['charge', 'agenda', 'clients'] },
    tags: ['clients'],
    response: clientNamePageSchema,
  })
  searchClientNames(
    @CurrentMember() member: Member,
    @Query({ schema: clientsQuerySchema }) query: ClientsQuery,
  ): Promise<Page<ClientName>> {
    return this.clients.listClients(member, query);
  }

  @Get('clients')
  @Endpoint({
    summary: 'List customers and contacts by name, with their last visit',
    access: 'clients',
    tags: ['clients', 'charges'],
    response: clientSummaryPageSchema,
  })
  listClients(
    @CurrentMember() member: Member,
    @Query({ schema: clientsQuerySchema }) query: ClientsQuery,
  ): Promise<Page<ClientSummary>> {
    return this.clients.listClients(member, query);
  }

  @Get('clients/:clientId')
  @Endpoint({
    summary: "Read a customer or a contact; getContact has a contact's phone number",
    access: 'clients',
    tags: ['clients', 'charges', 'bookings'],
    response: clientDetailSchema,
  })
  getClient(
    @CurrentMember() member: Member,
    @IdParam('clientId') clientId: string,
  ): Promise<ClientDetail> {
    return this.clients.getClient(member, clientId);
  }

  @Get('clients/:clientId/visits')
  @Endpoint({
    summary: "List a customer's or contact's paid charges, newest first",
    access: 'clients',
    tags: ['clients', 'charges'],
    response: clientVisitPageSchema,
  })
  listClientVisits(
    @CurrentMember() member: Member,
    @IdParam('clientId') clientId: string,
    @Query({ schema: clientVisitsQuerySchema }) query: ClientVisitsQuery,
  ): Promise<Page<ClientVisit>> {
    return this.clients.listVisits(member, clientId, query);
  }
}
