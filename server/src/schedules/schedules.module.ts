import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { MemberSchedulesService } from './member-schedules.service.js';
import { SchedulesController } from './schedules.controller.js';
import { TimeOffRepository } from './time-off.repository.js';
import { TimeOffService } from './time-off.service.js';

@Module({
  imports: [BookingsModule, BusinessesModule, StaffModule],
  controllers: [SchedulesController],
  providers: [MemberSchedulesService, TimeOffRepository, TimeOffService],
})
export class SchedulesModule {}
