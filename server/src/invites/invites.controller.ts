import { Body, Controller, Get, Ip, Post, Query } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { type CreateQuery, createQuerySchema } from '../http/idempotency.js';
import {
  type Invite,
  type InviteList,
  inviteListSchema,
  inviteSchema,
  type RedeemInviteRequest,
  redeemInviteSchema,
  type ValidInvite,
  validInviteSchema,
} from './invites.schemas.js';
import { InvitesService } from './invites.service.js';

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post('invites/redeem')
  @Endpoint({
    summary: 'Check an invite code; sign-up consumes it',
    access: 'public',
    tags: ['auth'],
    response: validInviteSchema,
  })
  redeemInvite(
    @Body({ schema: redeemInviteSchema }) body: RedeemInviteRequest,
    @Ip() ipAddress: string,
  ): Promise<ValidInvite> {
    return this.invites.validateInvite(body.code, ipAddress);
  }

  @Get('me/invites')
  @Endpoint({
    summary: "List the caller's unused invite codes",
    access: 'user',
    tags: ['invites'],
    response: inviteListSchema,
  })
  listMyInvites(@CurrentUser() user: SessionUser): Promise<InviteList> {
    return this.invites.listUserInvites(user.id);
  }

  @Get('businesses/:businessId/invites')
  @Endpoint({
    summary: "List a business's 100 newest unused invite codes",
    access: 'member',
    tags: ['invites'],
    response: inviteListSchema,
  })
  listBusinessInvites(@CurrentMember() member: Member): Promise<InviteList> {
    return this.invites.listBusinessInvites(member);
  }

  @Post('businesses/:businessId/invites')
  @Endpoint({
    summary: 'Create an invite code for a customer',
    access: 'member',
    tags: ['invites'],
    response: inviteSchema,
  })
  createBusinessInvite(
    @CurrentMember() member: Member,
    @Query({ schema: createQuerySchema }) query: CreateQuery,
  ): Promise<Invite> {
    return this.invites.createBusinessInvite(member, query.id);
  }
}
