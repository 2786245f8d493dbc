import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { useGetChargeQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { ErrorView } from '@/components/shared/MessageView';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { Column } from '@/design-system';
import { ExpiredChargeView } from './ExpiredChargeView';
import { PaidChargeView } from './PaidChargeView';
import { PendingChargeView } from './PendingChargeView';
import { WithdrawnChargeView } from './WithdrawnChargeView';

const SKELETON = (
  <Column align="center" gap="lg" paddingY="xxl">
    <Skeleton height={16} width="40%" />
    <Skeleton height={52} width="55%" />
    <Skeleton height={240} width={240} rounding="xxl" />
    <Skeleton height={16} width="50%" />
  </Column>
);

export function ChargeStatusScreen(): ReactElement {
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const query = useGetChargeQuery({ chargeId });
  const charge = query.currentData;

  if (!charge?.details) {
    return (
      <Screen leadingButton="close">
        {charge ? (
          <ErrorView error={{ code: 'permission_denied' }} onRetry={query.refetch} />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </Screen>
    );
  }

  switch (charge.status) {
    case 'pending':
      return (
        <PendingChargeView
          charge={charge}
          fetchedAtMs={query.fulfilledTimeStamp ?? 0}
          isOffline={hasErrorCode(query.error, 'no_connection')}
        />
      );
    case 'paid':
      return <PaidChargeView charge={charge} details={charge.details} />;
    case 'expired':
      return <ExpiredChargeView charge={charge} details={charge.details} />;
    case 'cancelled':
    case 'voided':
      return <WithdrawnChargeView charge={charge} details={charge.details} />;
  }
}
