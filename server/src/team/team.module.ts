import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { InvitesModule } from '../invites/invites.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { UsersModule } from '../users/users.module.js';
import { MembershipController } from './membership.controller.js';
import { TeamJoinService } from './team-join.service.js';
import { TeamPresenter } from './team-presenter.js';
import { TeamWriter } from './team-writer.js';
import { TeamController } from './team.controller.js';
import { TeamRepository } from './team.repository.js';
import { TeamService } from './team.service.js';

@Module({
  imports: [BusinessesModule, InvitesModule, StaffModule, UsersModule],
  controllers: [MembershipController, TeamController],
  providers: [TeamJoinService, TeamPresenter, TeamRepository, TeamService, TeamWriter],
  exports: [TeamJoinService],
})
export class TeamModule {}
