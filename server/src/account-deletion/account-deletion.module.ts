import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { CardsModule } from '../cards/cards.module.js';
import { ChargesModule } from '../charges/charges.module.js';
import { FavouritesModule } from '../favourites/favourites.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { BusinessClosureRepository } from './business-closure.repository.js';
import { BusinessClosureService } from './business-closure.service.js';
import { DeletionPreviewRepository } from './deletion-preview.repository.js';
import { DeletionPreviewService } from './deletion-preview.service.js';
import { UserErasureRepository } from './user-erasure.repository.js';

@Module({
  imports: [
    BookingsModule,
    BusinessesModule,
    CardsModule,
    ChargesModule,
    FavouritesModule,
    NotificationsModule,
    ReviewsModule,
    UsersModule,
  ],
  controllers: [AccountDeletionController],
  providers: [
    AccountDeletionService,
    BusinessClosureRepository,
    BusinessClosureService,
    DeletionPreviewRepository,
    DeletionPreviewService,
    UserErasureRepository,
  ],
})
export class AccountDeletionModule {}
