import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useListUnpaidChargesPagesInfiniteQuery } from '@/api/generated';
import { Button } from '@/components/shared/Button';
import { getListItems } from '@/components/shared/QueryList';
import { useMembership } from '@/hooks/useAccount';
import { ChargeForm } from './ChargeForm';

function UnpaidChargesButton(): ReactElement | null {
  const { businessId } = useMembership();
  const { currentData, hasNextPage } = useListUnpaidChargesPagesInfiniteQuery({ businessId });
  const chargeCount = getListItems(currentData).length;
  if (chargeCount === 0) return null;
  return (
    <Button
      label={`${chargeCount}${hasNextPage ? '+' : ''} unpaid`}
      icon="clock-outline"
      variant="tinted"
      isCompact
      onPress={() => router.push('/business/unpaid')}
    />
  );
}

export function ChargeScreen(): ReactElement {
  return (
    <ChargeForm
      title="Charge"
      actions={<UnpaidChargesButton />}
      onCreated={({ id }) => router.push(`/business/charges/${id}`)}
    />
  );
}
