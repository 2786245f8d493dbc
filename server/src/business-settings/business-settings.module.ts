import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { BusinessSettingsController } from './business-settings.controller.js';
import { BusinessSettingsRepository } from './business-settings.repository.js';
import { BusinessSettingsService } from './business-settings.service.js';

@Module({
  imports: [BusinessesModule],
  controllers: [BusinessSettingsController],
  providers: [BusinessSettingsRepository, BusinessSettingsService],
})
export class BusinessSettingsModule {}
