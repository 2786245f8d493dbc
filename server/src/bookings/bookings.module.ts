import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { ClientLinksModule } from '../clients/client-links.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SlotsModule } from '../slots/slots.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingCancellationService } from './booking-cancellation.service.js';
import { BookingChangesService } from './booking-changes.service.js';
import { BookingChargesRepository } from './booking-charges.repository.js';
import { BookingCheckoutRepository } from './booking-checkout.repository.js';
import { BookingCreationService } from './booking-creation.service.js';
import { BookingEvents } from './booking-events.js';
import { BookingPresenter } from './booking-presenter.js';
import { BookingRecordsRepository } from './booking-records.repository.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { BookingsService } from './bookings.service.js';

@Module({
  imports: [
    BusinessesModule,
    ClientLinksModule,
    NotificationsModule,
    SlotsModule,
    StaffModule,
    UsersModule,
  ],
  controllers: [BookingsController],
  providers: [
    BookingCancellationService,
    BookingChangesService,
    BookingChargesRepository,
    BookingCheckoutRepository,
    BookingCreationService,
    BookingEvents,
    BookingPresenter,
    BookingRecordsRepository,
    BookingsRepository,
    BookingsService,
  ],
  exports: [
    BookingCancellationService,
    BookingCheckoutRepository,
    BookingEvents,
    BookingPresenter,
    BookingRecordsRepository,
  ],
})
export class BookingsModule {}
