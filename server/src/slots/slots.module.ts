import { Module } from '@nestjs/common';
import { CalendarRepository } from './calendar.repository.js';
import { SlotSearchService } from './slot-search.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsService } from './slots.service.js';

@Module({
  controllers: [SlotsController],
  providers: [CalendarRepository, SlotSearchService, SlotsService],
  exports: [SlotSearchService],
})
export class SlotsModule {}
