import { Controller, Get, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import {
  type Agenda,
  type AgendaQuery,
  agendaQuerySchema,
  agendaSchema,
} from './agenda.schemas.js';
import { AgendaService } from './agenda.service.js';

@Controller('businesses/:businessId/agenda')
export class AgendaController {
  constructor(private readonly agenda: AgendaService) {}

  @Get()
  @Endpoint({
    summary: 'Read the members, working hours, bookings and time off of a range of days',
    access: 'member',
    tags: ['bookings', 'schedules', 'businesses', 'team', 'clients'],
    response: agendaSchema,
  })
  getAgenda(
    @CurrentMember() member: Member,
    @Query({ schema: agendaQuerySchema }) query: AgendaQuery,
  ): Promise<Agenda> {
    return this.agenda.getAgenda(member, query);
  }
}
