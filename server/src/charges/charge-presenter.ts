import { Injectable } from '@nestjs/common';
import { PhotosService } from '../photos/photos.service.js';
import { Clock } from '../time/clock.js';
import { formatZonedInstant } from '../time/zoned-time.js';
import { getChargeStatus } from './charge-status.js';
import type { ChargeRecord, ChargeRecordWithClient } from './charges.repository.js';
import type { Charge } from './charges.schemas.js';

@Injectable()
export class ChargePresenter {
  constructor(
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  /** What anyone who scans the code may see. */
  toScannerCharge({ charge, business }: ChargeRecord): Charge {
    const now = this.clock.getNow();
    const status = getChargeStatus(charge, now);
    return {
      id: charge.id,
      business,
      services: charge.services,
      subtotalCents: charge.subtotalCents,
      discountCents: charge.discountCents,
      amountCents: charge.amountCents,
      status,
      expiresInSeconds:
        status === 'pending' ? Math.ceil((charge.expiresAt.getTime() - now.getTime()) / 1000) : 0,
      details: null,
    };
  }

  toStaffCharge(record: ChargeRecordWithClient): Charge {
    const { charge, business, staffName, customerName, customerPhotoId, contactName } = record;
    return {
      ...this.toScannerCharge(record),
      details: {
        staffId: charge.staffId,
        staffName,
        customer:
          charge.customerId && customerName !== null
            ? this.photos.toPerson({
                id: charge.customerId,
                name: customerName,
                photoId: customerPhotoId,
              })
            : null,
        contact:
          charge.contactId && contactName !== null
            ? { id: charge.contactId, name: contactName }
            : null,
        rewardId: charge.rewardId,
        bookingId: charge.bookingId,
        outcome: charge.outcome,
        cardCount: charge.cardAfter?.count ?? null,
        createdAt: formatZonedInstant(charge.createdAt, business.timeZone),
        paidAt: charge.paidAt && formatZonedInstant(charge.paidAt, business.timeZone),
      },
    };
  }
}
