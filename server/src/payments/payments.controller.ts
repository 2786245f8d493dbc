import { Controller, Post } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type SaleDetail, saleDetailSchema } from '../sales/sales.schemas.js';
import { type PaymentResult, paymentResultSchema } from './payments.schemas.js';
import { PaymentsService } from './payments.service.js';
import { VoidsService } from './voids.service.js';

@Controller('charges/:chargeId')
export class PaymentsController {
  constructor(
    private readonly payments: PaymentsService,
    private readonly voids: VoidsService,
  ) {}

  @Post('pay')
  @Endpoint({
    summary: 'Confirm a scanned charge as its customer',
    access: 'user',
    tags: ['cards', 'bookings'],
    response: paymentResultSchema,
  })
  payCharge(
    @CurrentUser() user: SessionUser,
    @IdParam('chargeId') chargeId: string,
  ): Promise<PaymentResult> {
    return this.payments.payCharge(user, chargeId);
  }

  @Post('void')
  @Endpoint({
    summary: 'Reverse a paid charge; needs the charge and sales permissions',
    access: 'user',
    tags: ['charges', 'sales', 'clients', 'bookings'],
    response: saleDetailSchema,
  })
  voidCharge(
    @CurrentUser() user: SessionUser,
    @IdParam('chargeId') chargeId: string,
  ): Promise<SaleDetail> {
    return this.voids.voidCharge(user, chargeId);
  }
}
