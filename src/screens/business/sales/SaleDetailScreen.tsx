import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { type SaleDetail, useGetSaleQuery } from '@/api/generated';
import { OUTCOME_LABELS } from '@/components/loyalty/cardText';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { DetailItem, ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { QueryView } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { Column, Text } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatDateTime } from '@/utils/dates';
import { SaleAmount, SaleAvatar } from './SaleItem';
import { getSaleClientName } from './salesText';
import { VoidSaleSheet } from './VoidSaleSheet';

const SKELETON = (
  <>
    <Skeleton height={140} />
    <ListSkeleton rowCount={3} />
  </>
);

function describeVoidRefusal(code: NonNullable<SaleDetail['voidRefusal']>): string {
  return code === 'permission_denied'
    ? 'Voiding a sale needs the Charge and Sales permissions. Ask the owner.'
    : getErrorMessage({ code });
}

function SaleReceipt({ sale }: { sale: SaleDetail }): ReactElement {
  const canReadClients = useHasPermission('clients');
  const { client, outcome, bookingId, voidedAt, voidedByName, voidRefusal } = sale;
  return (
    <>
      <Column align="center" gap="xs" paddingY="sm">
        {voidedAt ? (
          <Pill label="Voided" tone="danger" icon="cancel" />
        ) : (
          <Pill label="Paid" tone="success" icon="check" />
        )}
        <SaleAmount sale={sale} variant="amount" />
        <Text color="textSecondary" align="center">
          {formatDateTime(sale.paidAt)}
        </Text>
      </Column>
      {voidedAt && (
        <Notice
          tone="neutral"
          icon="history"
          message={`Voided by ${voidedByName} on ${formatDateTime(voidedAt)}. It no longer counts in your sales.`}
        />
      )}
      <PanelList>
        <ListItem
          leading={<SaleAvatar sale={sale} />}
          title={getSaleClientName(sale)}
          subtitle={outcome && !voidedAt ? OUTCOME_LABELS[outcome] : undefined}
          onPress={
            client && canReadClients
              ? () => router.push(`/business/clients/${client.id}`)
              : undefined
          }
        />
      </PanelList>
      <ChargeBreakdown charge={sale} staffName={sale.staffName} />
      <PanelList>
        <DetailItem label="Entered by" value={sale.enteredByName} />
        {bookingId && (
          <ListItem
            title="Open the booking"
            onPress={() => router.push(`/business/bookings/${bookingId}`)}
          />
        )}
      </PanelList>
      {voidRefusal && (
        <Notice tone="neutral" icon="lock-outline" message={describeVoidRefusal(voidRefusal)} />
      )}
    </>
  );
}

export function SaleDetailScreen(): ReactElement {
  const { businessId } = useMembership();
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const saleQuery = useGetSaleQuery({ businessId, chargeId });
  const { data: sale } = useQueryContent(saleQuery);
  const [isVoidOpen, setIsVoidOpen] = useState(false);

  return (
    <Screen
      title="Sale"
      onRefresh={saleQuery.refetch}
      footer={
        sale?.canVoid && (
          <Button label="Void" icon="cancel" variant="danger" onPress={() => setIsVoidOpen(true)} />
        )
      }
    >
      <QueryView query={saleQuery} skeleton={SKELETON}>
        {(loadedSale) => <SaleReceipt sale={loadedSale} />}
      </QueryView>
      {isVoidOpen && sale?.status === 'paid' && (
        <VoidSaleSheet sale={sale} onClose={() => setIsVoidOpen(false)} />
      )}
    </Screen>
  );
}
