import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module.js';
import { MailModule } from '../mail/mail.module.js';
import { TeamModule } from '../team/team.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { CodeDeliveryService } from './code-delivery.service.js';
import { IdentitiesRepository } from './identities.repository.js';
import { OneTimeCodesRepository } from './one-time-codes.repository.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [InvitesModule, MailModule, TeamModule, UsersModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    CodeDeliveryService,
    IdentitiesRepository,
    OneTimeCodesRepository,
    OneTimeCodesService,
    SignInService,
  ],
})
export class AuthModule {}
