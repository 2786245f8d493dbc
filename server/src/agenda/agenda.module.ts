import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { AgendaController } from './agenda.controller.js';
import { AgendaRepository } from './agenda.repository.js';
import { AgendaService } from './agenda.service.js';

@Module({
  imports: [BookingsModule],
  controllers: [AgendaController],
  providers: [AgendaRepository, AgendaService],
})
export class AgendaModule {}
