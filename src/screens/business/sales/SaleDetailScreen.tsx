import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type SaleDetail, useGetSaleQuery } from '@/api/generated';
import { OUTCOME_LABELS } from '@/components/loyalty/cardText';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { Screen } from '@/components/navigation/Screen';
import { DetailItem, ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Pill } from '@/components/shared/Pill';
import { QueryView } from '@/components/shared/QueryView';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { Column, Text } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { formatDateTime } from '@/utils/dates';
import { SaleActions } from './SaleActions';
import { SaleAmount, SaleAvatar } from './SaleItem';
import { getSaleClientName } from './salesText';

const SKELETON = (
  <>
    <Skeleton height={140} />
    <ListSkeleton rowCount={3} />
  </>
);

function SaleReceipt({ sale }: { sale: SaleDetail }): ReactElement {
  const canReadClients = useHasPermission('clients');
  const { client, outcome, voidedAt, voidedByName } = sale;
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
            client && canReadClients && !sale.isClientDeleted
              ? () => router.push(`/business/clients/${client.id}`)
              : undefined
          }
        />
        <DetailItem label="With" value={sale.staffName} />
        <DetailItem label="Entered by" value={sale.enteredByName} />
      </PanelList>
      <ChargeBreakdown charge={sale} />
      <SaleActions sale={sale} />
    </>
  );
}

export function SaleDetailScreen(): ReactElement {
  const { businessId } = useMembership();
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const saleQuery = useGetSaleQuery({ businessId, chargeId });

  return (
    <Screen title="Sale" onRefresh={saleQuery.refetch}>
      <QueryView query={saleQuery} skeleton={SKELETON}>
        {(sale) => <SaleReceipt sale={sale} />}
      </QueryView>
    </Screen>
  );
}
