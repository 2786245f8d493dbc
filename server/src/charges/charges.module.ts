import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CardsModule } from '../cards/cards.module.js';
import { ClientLinksModule } from '../clients/client-links.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChargeDraftService } from './charge-draft.service.js';
import { ChargeEvents } from './charge-events.js';
import { ChargePresenter } from './charge-presenter.js';
import { ChargesController } from './charges.controller.js';
import { ChargesRepository } from './charges.repository.js';
import { ChargesService } from './charges.service.js';
import { UnpaidChargesService } from './unpaid-charges.service.js';

@Module({
  imports: [
    BookingsModule,
    BusinessesModule,
    CardsModule,
    ClientLinksModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [ChargesController],
  providers: [
    ChargeDraftService,
    ChargeEvents,
    ChargePresenter,
    ChargesRepository,
    ChargesService,
    UnpaidChargesService,
  ],
  exports: [ChargeEvents, ChargePresenter, ChargesRepository],
})
export class ChargesModule {}
