import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CardsModule } from '../cards/cards.module.js';
import { ChargesModule } from '../charges/charges.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SalesModule } from '../sales/sales.module.js';
import { UsersModule } from '../users/users.module.js';
import { PaymentsController } from './payments.controller.js';
import { PaymentsService } from './payments.service.js';
import { VoidsService } from './voids.service.js';

@Module({
  imports: [
    BusinessesModule,
    CardsModule,
    ChargesModule,
    NotificationsModule,
    SalesModule,
    UsersModule,
  ],
  controllers: [PaymentsController],
  providers: [PaymentsService, VoidsService],
})
export class PaymentsModule {}
