import { type DynamicModule, Module, type Provider } from '@nestjs/common';
import { AccessModule } from './access/access.module.js';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AccountModule } from './account/account.module.js';
import { AgendaModule } from './agenda/agenda.module.js';
import { AuthModule } from './auth/auth.module.js';
import { SmsSender } from './auth/sms-sender.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { BusinessSettingsModule } from './business-settings/business-settings.module.js';
import { BusinessesModule } from './businesses/businesses.module.js';
import { CardsModule } from './cards/cards.module.js';
import { ChargesModule } from './charges/charges.module.js';
import { ClientsModule } from './clients/clients.module.js';
import { Config } from './config/config.js';
import { ContactImportModule } from './contact-import/contact-import.module.js';
import { ContactsModule } from './contacts/contacts.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DiscoveryModule } from './discovery/discovery.module.js';
import { FavouritesModule } from './favourites/favourites.module.js';
import { HealthController } from './health/health.controller.js';
import { InvitesModule } from './invites/invites.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { AppLogger } from './logging/app-logger.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { NotesModule } from './notes/notes.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { PhotosModule } from './photos/photos.module.js';
import type { PushSender } from './realtime/push-sender.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { SalesModule } from './sales/sales.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { TeamModule } from './team/team.module.js';
import { SchedulesModule } from './schedules/schedules.module.js';
import { SlotsModule } from './slots/slots.module.js';
import { RemindersModule } from './reminders/reminders.module.js';
import { Clock } from './time/clock.js';

/** What an entry point supplies. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: AppLogger;
  /** Without one, sign-in is by e-mail only. */
  smsSender?: SmsSender;
  /** Defaults to delivery over the user's socket. */
  pushSender?: PushSender;
}

@Module({
  imports: [
    AccessModule,
    AccountDeletionModule,
    AccountModule,
    AgendaModule,
    AuthModule,
    BookingsModule,
    BusinessesModule,
    BusinessSettingsModule,
    CardsModule,
    ChargesModule,
    ClientsModule,
    ContactImportModule,
    ContactsModule,
    DatabaseModule,
    DiscoveryModule,
    FavouritesModule,
    InvitesModule,
    JobsModule,
    NotesModule,
    NotificationsModule,
    PaymentsModule,
    PhotosModule,
    RemindersModule,
    ReviewsModule,
    SalesModule,
    SchedulesModule,
    SlotsModule,
    TeamModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static forRoot({
    config,
    clock,
    logger,
    smsSender,
    pushSender,
  }: ServerDependencies): DynamicModule {
    const providers: Provider[] = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: AppLogger, useValue: logger },
      ...(smsSender ? [{ provide: SmsSender, useValue: smsSender }] : []),
    ];
    return {
      module: AppModule,
      global: true,
      imports: [RealtimeModule.forRoot(pushSender)],
      providers,
      exports: providers,
    };
  }
}
