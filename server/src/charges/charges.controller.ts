import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import {
  type Charge,
  chargeSchema,
  type CreateChargeRequest,
  createChargeSchema,
} from './charges.schemas.js';
import { ChargesService } from './charges.service.js';

@Controller()
export class ChargesController {
  constructor(private readonly charges: ChargesService) {}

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
    return this.charges.cancelCharge(user, chargeId);
  }
}
