import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import type { Page } from '../http/pagination.js';
import { MemberSchedulesService } from './member-schedules.service.js';
import {
  type ClosuresQuery,
  closuresQuerySchema,
  type CreateClosureRequest,
  createClosureSchema,
  type CreateTimeOffRequest,
  createTimeOffSchema,
  type MemberSchedule,
  type MemberScheduleResult,
  memberScheduleResultSchema,
  memberScheduleSchema,
  type TimeOff,
  timeOffPageSchema,
  type TimeOffQuery,
  timeOffQuerySchema,
  type TimeOffResult,
  timeOffResultSchema,
  type UpdateMemberScheduleRequest,
  updateMemberScheduleSchema,
} from './schedules.schemas.js';
import { TimeOffService } from './time-off.service.js';

@Controller('businesses/:businessId')
export class SchedulesController {
  constructor(
    private readonly memberSchedules: MemberSchedulesService,
    private readonly timeOff: TimeOffService,
  ) {}

  @Get('staff/:staffId/schedule')
  @Endpoint({
    summary: "Read a member's weekly hours and services",
    access: 'member',
    tags: ['schedules', 'businesses', 'team'],
    response: memberScheduleSchema,
  })
  getMemberSchedule(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
  ): Promise<MemberSchedule> {
    return this.memberSchedules.getSchedule(member, staffId);
  }

  @Patch('staff/:staffId/schedule')
  @Endpoint({
    summary: "Change a member's weekly hours or services",
    access: 'team',
    tags: ['schedules', 'businesses', 'team'],
    response: memberScheduleResultSchema,
  })
  updateMemberSchedule(
    @CurrentMember() member: Member,
    @IdParam('staffId') staffId: string,
    @Body({ schema: updateMemberScheduleSchema }) body: UpdateMemberScheduleRequest,
  ): Promise<MemberScheduleResult> {
    return this.memberSchedules.updateSchedule(member, staffId, body);
  }

  @Get('time-off')
  @Endpoint({
    summary: 'List time off and blocked time that has not ended, soonest first',
    access: 'member',
    tags: ['schedules'],
    response: timeOffPageSchema,
  })
  listTimeOff(
    @CurrentMember() member: Member,
    @Query({ schema: timeOffQuerySchema }) query: TimeOffQuery,
  ): Promise<Page<TimeOff>> {
    return this.timeOff.listTimeOff(member, 'time_off', query);
  }

  @Post('time-off')
  @Endpoint({
    summary: 'Add time off or blocked time for a member',
    access: 'agenda',
    tags: ['schedules'],
    response: timeOffResultSchema,
  })
  createTimeOff(
    @CurrentMember() member: Member,
    @Body({ schema: createTimeOffSchema }) body: CreateTimeOffRequest,
  ): Promise<TimeOffResult> {
    return this.timeOff.createTimeOff(member, body);
  }

  @Delete('time-off/:timeOffId')
  @Endpoint({
    summary: 'Delete time off or blocked time',
    access: 'agenda',
    tags: ['schedules'],
    response: emptyResponseSchema,
  })
  deleteTimeOff(
    @CurrentMember() member: Member,
    @IdParam('timeOffId') timeOffId: string,
  ): Promise<EmptyResponse> {
    return this.timeOff.deleteTimeOff(member, 'time_off', timeOffId);
  }

  @Get('closures')
  @Endpoint({
    summary: 'List closures that have not ended, soonest first',
    access: 'member',
    tags: ['schedules'],
    response: timeOffPageSchema,
  })
  listClosures(
    @CurrentMember() member: Member,
    @Query({ schema: closuresQuerySchema }) query: ClosuresQuery,
  ): Promise<Page<TimeOff>> {
    return this.timeOff.listTimeOff(member, 'closure', query);
  }

  @Post('closures')
  @Endpoint({
    summary: 'Close the business for a period',
    access: 'owner',
    tags: ['schedules'],
    response: timeOffResultSchema,
  })
  createClosure(
    @CurrentMember() member: Member,
    @Body({ schema: createClosureSchema }) body: CreateClosureRequest,
  ): Promise<TimeOffResult> {
    return this.timeOff.createTimeOff(member, body);
  }

  @Delete('closures/:closureId')
  @Endpoint({
    summary: 'Delete a closure',
    access: 'owner',
    tags: ['schedules'],
    response: emptyResponseSchema,
  })
  deleteClosure(
    @CurrentMember() member: Member,
    @IdParam('closureId') closureId: string,
  ): Promise<EmptyResponse> {
    return this.timeOff.deleteTimeOff(member, 'closure', closureId);
  }
}
