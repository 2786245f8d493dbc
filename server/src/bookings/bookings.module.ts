import { Module } from '@nestjs/common';
import { BookingCheckoutRepository } from './booking-checkout.repository.js';

@Module({ providers: [BookingCheckoutRepository], exports: [BookingCheckoutRepository] })
export class BookingsModule {}
