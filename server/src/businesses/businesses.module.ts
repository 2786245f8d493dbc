import { Module } from '@nestjs/common';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { BusinessEvents } from './business-events.js';
import { BusinessLock } from './business-lock.js';
import { BusinessesController } from './businesses.controller.js';
import { BusinessesRepository } from './businesses.repository.js';
import { BusinessesService } from './businesses.service.js';

@Module({
  imports: [StaffModule, UsersModule],
  controllers: [BusinessesController],
  providers: [BusinessEvents, BusinessLock, BusinessesRepository, BusinessesService],
  exports: [BusinessEvents, BusinessLock, BusinessesRepository, BusinessesService],
})
export class BusinessesModule {}
