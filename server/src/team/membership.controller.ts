import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import { type RedeemInviteRequest, redeemInviteSchema } from '../invites/invites.schemas.js';
import { TeamJoinService } from './team-join.service.js';
import { type JoinedTeam, joinedTeamSchema } from './team.schemas.js';
import { TeamService } from './team.service.js';

@Controller('me/memberships')
export class MembershipController {
  constructor(
    private readonly teamJoin: TeamJoinService,
    private readonly team: TeamService,
  ) {}

  @Post()
  @Endpoint({
    summary: 'Join a team with its invite code',
    access: 'user',
    tags: ['account', 'team', 'businesses'],
    response: joinedTeamSchema,
  })
  joinTeam(
    @CurrentUser() user: SessionUser,
    @Body({ schema: redeemInviteSchema }) body: RedeemInviteRequest,
    @Ip() ipAddress: string,
  ): Promise<JoinedTeam> {
    return this.teamJoin.joinTeam(user.id, body.code, ipAddress);
  }

  @Delete(':businessId')
  @Endpoint({
    summary: 'Leave a team; upcoming bookings stay on its agenda. The owner cannot leave',
    access: 'member',
    tags: ['account', 'businesses'],
    response: emptyResponseSchema,
  })
  leaveTeam(@CurrentMember() member: Member): Promise<EmptyResponse> {
    return this.team.leaveTeam(member);
  }
}
