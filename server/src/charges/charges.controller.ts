import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentMember, CurrentUser, type Member, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import type { Page } from '../http/pagination.js';
import {
  type Charge,
  chargePageSchema,
  chargeSchema,
  type CreateChargeRequest,
  createChargeSchema,
  type RecordChargeRequest,
  recordChargeSchema,
  type UnpaidChargesQuery,
  unpaidChargesQuerySchema,
} from './charges.schemas.js';
import { ChargesService } from './charges.service.js';
import { UnpaidChargesService } from './unpaid-charges.service.js';

@Controller()
export class ChargesController {
  constructor(
    private readonly charges: ChargesService,
    private readonly unpaidCharges: UnpaidChargesService,
  ) {}

  @Post('charges')
  @Endpoint({
    summary: 'Create a charge; needs the charge permission',
    access: 'user',
    tags: ['charges', 'sales', 'clients', 'bookings'],
    response: chargeSchema,
  })
  createCharge(
    @CurrentUser() user: SessionUser,
    @Body({ schema: createChargeSchema }) body: CreateChargeRequest,
  ): Promise<Charge> {
    return this.charges.createCharge(user, body);
  }

  @Get('charges/:chargeId')
  @Endpoint({ summary: 'Read a charge', access: 'user', tags: ['charges'], response: chargeSchema })
  getCharge(
    @CurrentUser() user: SessionUser,
    @IdParam('chargeId') chargeId: string,
  ): Promise<Charge> {
    return this.charges.getCharge(user, chargeId);
  }

  @Post('charges/:chargeId/cancel')
  @Endpoint({
    summary: 'Cancel an unpaid charge; needs the charge permission',
    access: 'user',
    tags: ['charges'],
    response: chargeSchema,
  })
  cancelCharge(
    @CurrentUser() user: SessionUser,
    @IdParam('chargeId') chargeId: string,
  ): Promise<Charge> {
    return this.unpaidCharges.cancelCharge(user, chargeId);
  }

  @Post('charges/:chargeId/record')
  @Endpoint({
    summary:
      'Record a never-scanned charge as paid by a contact or walk-in, at its subtotal and without its reward; needs the charge permission',
    access: 'user',
    tags: ['charges', 'sales', 'clients', 'bookings'],
    response: chargeSchema,
  })
  recordCharge(
    @CurrentUser() user: SessionUser,
    @IdParam('chargeId') chargeId: string,
    @Body({ schema: recordChargeSchema }) body: RecordChargeRequest,
  ): Promise<Charge> {
    return this.unpaidCharges.recordCharge(user, chargeId, body);
  }

  @Get('businesses/:businessId/charges/unpaid')
  @Endpoint({
    summary: 'List pending and expired charges, newest first; recording or cancelling removes one',
    access: 'charge',
    tags: ['charges'],
    response: chargePageSchema,
  })
  listUnpaidCharges(
    @CurrentMember() member: Member,
    @Query({ schema: unpaidChargesQuerySchema }) query: UnpaidChargesQuery,
  ): Promise<Page<Charge>> {
    return this.unpaidCharges.listUnpaidCharges(member, query);
  }
}
