import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { UsersModule } from '../users/users.module.js';
import { ReviewPresenter } from './review-presenter.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsRepository } from './reviews.repository.js';
import { ReviewsService } from './reviews.service.js';

@Module({
  imports: [BusinessesModule, UsersModule],
  controllers: [ReviewsController],
  providers: [ReviewPresenter, ReviewsRepository, ReviewsService],
  exports: [ReviewPresenter, ReviewsService],
})
export class ReviewsModule {}
