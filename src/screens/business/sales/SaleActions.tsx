import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import type { SaleDetail } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { VoidSaleSheet } from './VoidSaleSheet';

function describeVoidRefusal(code: NonNullable<SaleDetail['voidRefusal']>): string {
  return code === 'permission_denied'
    ? 'Voiding a sale needs the Charge and Sales permissions. Ask the owner.'
    : getErrorMessage({ code });
}

/** Opens the sale's booking, and voids the sale or says why it cannot be voided. */
export function SaleActions({ sale }: { sale: SaleDetail }): ReactElement {
  const { bookingId, canVoid, voidRefusal, status } = sale;
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  return (
    <>
      {(bookingId !== null || canVoid) && (
        <PanelList>
          {bookingId && (
            <ListItem
              title="Open booking"
              leading={<TintedIcon name="calendar-check" />}
              onPress={() => router.push(`/business/bookings/${bookingId}`)}
            />
          )}
          {canVoid && (
            <ListItem
              title="Void sale"
              titleColor="danger"
              leading={<TintedIcon name="cancel" tone="danger" />}
              onPress={() => setIsVoidSheetOpen(true)}
            />
          )}
        </PanelList>
      )}
      {voidRefusal && (
        <Notice tone="neutral" icon="lock-outline" message={describeVoidRefusal(voidRefusal)} />
      )}
      {isVoidSheetOpen && status === 'paid' && (
        <VoidSaleSheet sale={sale} onClose={() => setIsVoidSheetOpen(false)} />
      )}
    </>
  );
}
