import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import {
  type SalesPeriod,
  type SalesSummary,
  useGetSalesSummaryQuery,
  useListSalesPagesInfiniteQuery,
} from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/shared/IconButton';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList, RESTART_FROM_FIRST_PAGE } from '@/components/shared/QueryList';
import { QueryFallback } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { ListSkeleton, Skeleton } from '@/components/shared/Skeleton';
import { Column } from '@/design-system';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useQueryContent } from '@/hooks/useQueryContent';
import { formatCents } from '@/utils/money';
import { ExportSalesSheet } from './ExportSalesSheet';
import { PeriodPanel } from './PeriodPanel';
import { SaleItem } from './SaleItem';
import { SalesBreakdown } from './SalesBreakdown';
import { formatPeriod } from './salesText';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const SKELETON = (
  <>
    <Skeleton height={300} />
    <Skeleton height={68} />
    <ListSkeleton rowCount={2} />
  </>
);

function NoSalesView({ summary }: { summary: SalesSummary }): ReactElement {
  const canCharge = useHasPermission('charge') && summary.isInProgress;
  return (
    <MessageView
      icon="chart-box-outline"
      title={summary.isInProgress ? 'No sales yet' : `No sales that ${summary.period}`}
      message="Every paid charge shows up here."
      action={
        canCharge
          ? {
              label: 'New charge',
              variant: 'tinted',
              onPress: () => router.navigate('/business/charge'),
            }
          : undefined
      }
    />
  );
}

export function SalesScreen(): ReactElement {
  const { businessId } = useMembership();
  const [period, setPeriod] = useState<SalesPeriod>('week');
  // Undefined means today, which the server determines in the business's time zone.
  const [date, setDate] = useState<string>();
  const [isExportOpen, setIsExportOpen] = useState(false);

  const summaryQuery = useGetSalesSummaryQuery({ businessId, period, date });
  const salesQuery = useListSalesPagesInfiniteQuery(
    { businessId, period, date },
    RESTART_FROM_FIRST_PAGE,
  );
  const currentSummary = useQueryContent(summaryQuery).data;
  // The last period stays, dimmed, while the next one loads, so that its arrows do not move.
  const summary = currentSummary ?? (summaryQuery.isFetching ? summaryQuery.data : undefined);
  const refetch = (): Promise<unknown> =>
    Promise.all([summaryQuery.refetch(), salesQuery.refetch()]);
  useAnnouncement(
    date && summary && `${formatPeriod(summary)}, ${formatCents(summary.totalCents)}`,
  );

  function selectPeriod(nextPeriod: SalesPeriod): void {
    setPeriod(nextPeriod);
    if (summary?.isInProgress) setDate(undefined);
  }

  const actions = (
    <>
      {date !== undefined && !summary?.isInProgress && (
        <IconButton icon="calendar-today" label="Go to today" onPress={() => setDate(undefined)} />
      )}
      <IconButton
        icon="export-variant"
        label="Export sales"
        isDisabled={!summary}
        onPress={() => setIsExportOpen(true)}
      />
    </>
  );

  return (
    <Screen
      title="Sales"
      actions={actions}
      toolbar={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={selectPeriod} />}
      isScrollable={summary === undefined}
    >
      {summary ? (
        <QueryList
          query={{ ...salesQuery, refetch }}
          header={
            <Column gap="lg" style={{ opacity: currentSummary ? 1 : 0.5 }}>
              <PeriodPanel summary={summary} onDateChange={setDate} />
              {summary.saleCount > 0 && (
                <>
                  <SalesBreakdown summary={summary} />
                  <Section title="All sales" />
                </>
              )}
            </Column>
          }
          getKey={(sale) => sale.id}
          renderItem={(sale) => <SaleItem sale={sale} period={period} />}
          empty={<NoSalesView summary={summary} />}
        />
      ) : (
        <QueryFallback query={{ ...summaryQuery, refetch }} skeleton={SKELETON} />
      )}
      {isExportOpen && summary && (
        <ExportSalesSheet summary={summary} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
