import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { List } from '../http/output-schemas.js';
import {
  type AddTeamMemberRequest,
  addTeamMemberSchema,
  type OrderTeamRequest,
  orderTeamSchema,
  type TeamMember,
  teamMemberSchema,
  teamSchema,
  type UpdateTeamMemberRequest,
  updateTeamMemberSchema,
} from './team.schemas.js';
import { TeamService } from './team.service.js';

/** The team appears in the business's profile, its slots and its agenda. */
const TEAM_CHANGE_TAGS = ['team', 'businesses', 'schedules', 'bookings'] as const;

@Controller('businesses/:businessId/staff')
export class TeamController {
  constructor(private readonly team: TeamService) {}

  @Get()
  @Endpoint({
    summary: 'List active members in team order, then deactivated ones',
    access: 'team',
    tags: ['team', 'bookings'],
    response: teamSchema,
  })
  listTeam(@CurrentMember() member: Member): Promise<List<TeamMember>> {
    return this.team.listTeam(member);
  }

  @Post()
  @Endpoint({
    summary: 'Add a member, who has no permissions and accepts bookings',
    access: 'team',
    tags: [...TEAM_CHANGE_TAGS],
    response: teamMemberSchema,
  })
  addTeamMember(
    @CurrentMember() member: Member,
    @Body({ schema: addTeamMemberSchema }) body: AddTeamMemberRequest,
  ): Promise<TeamMember> {
    return this.team.addMember(member, body);
  }

  @Put('order')
  @Endpoint({
    summary: 'Set the team order, which agenda columns and "Anyone" follow',
    access: 'team',
    tags: [...TEAM_CHANGE_TAGS],
    response: teamSchema,
  })
  orderTeam(
    @CurrentMember() member: Member,
    @Body({ schema: orderTeamSchema }) body: OrderTeamRequest,
  ): Promise<List<TeamMember>> {
    return this.team.orderTeam(member, body);
  }

  @Patch(':staffId')
  @Endpoint({
    summary: "Change a member's name, permissions or whether they accept bookings",
    access: 'team',
    tags: [...TEAM_CHANGE_TAGS],
    response: teamMemberSchema,
  })
  updateTeamMember(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
    @Body({ schema: updateTeamMemberSchema }) body: UpdateTeamMemberRequest,
  ): Promise<TeamMember> {
    return this.team.updateMember(member, staffId, body);
  }

  @Post(':staffId/deactivate')
  @Endpoint({
    summary: 'Deactivate a member; upcoming bookings give staff_has_bookings',
    access: 'team',
    tags: [...TEAM_CHANGE_TAGS],
    response: teamMemberSchema,
  })
  deactivateTeamMember(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
  ): Promise<TeamMember> {
    return this.team.deactivateMember(member, staffId);
  }

  @Post(':staffId/reactivate')
  @Endpoint({
    summary: "Reactivate a member; the caller must hold all of the member's permissions",
    access: 'team',
    tags: [...TEAM_CHANGE_TAGS],
    response: teamMemberSchema,
  })
  reactivateTeamMember(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
  ): Promise<TeamMember> {
    return this.team.reactivateMember(member, staffId);
  }

  @Post(':staffId/invite')
  @Endpoint({
    summary: 'Issue a 7-day invite for a member without the app, replacing any previous one',
    access: 'team',
    tags: ['team'],
    response: teamMemberSchema,
  })
  issueTeamInvite(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
  ): Promise<TeamMember> {
    return this.team.issueInvite(member, staffId);
  }

  @Delete(':staffId/invite')
  @Endpoint({
    summary: "Revoke a member's pending invite",
    access: 'team',
    tags: ['team'],
    response: teamMemberSchema,
  })
  revokeTeamInvite(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
  ): Promise<TeamMember> {
    return this.team.revokeInvite(member, staffId);
  }
}
