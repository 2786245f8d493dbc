import type { ReactElement } from 'react';
import { type SalesSummary, useGetBusinessProfileQuery } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ExpandablePanelList } from '@/components/shared/ExpandablePanelList';
import { ListItem } from '@/components/shared/ListItem';
import { Section } from '@/components/shared/Section';
import { StatTiles } from '@/components/shared/StatTiles';
import { Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { formatCents } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';
import { formatCount } from '@/utils/text';

const COLLAPSED_ROW_COUNT = 5;

interface TotalItemProps {
  title: string;
  total: { totalCents: number; saleCount: number };
  leading?: ReactElement;
}

function TotalItem({ title, total, leading }: TotalItemProps): ReactElement {
  return (
    <ListItem
      title={title}
      subtitle={formatCount(total.saleCount, 'sale')}
      leading={leading}
      detail={
        <Text variant="bodyStrong" isTabular>
          {formatCents(total.totalCents)}
        </Text>
      }
    />
  );
}

export function SalesBreakdown({ summary }: { summary: SalesSummary }): ReactElement {
  const { businessId } = useMembership();
  const team = useGetBusinessProfileQuery({ businessId }).data?.staff ?? [];
  const colorIndexes = new Map(team.map(({ id }, index) => [id, index]));

  return (
    <>
      <StatTiles
        stats={[
          { label: 'Sales', value: formatNumber(summary.saleCount) },
          { label: 'Average', value: formatCents(summary.averageCents) },
          { label: 'Treats', value: formatNumber(summary.redeemedRewardCount) },
        ]}
      />
      <Section title="By team member">
        <ExpandablePanelList itemsLabel="team members" collapsedCount={COLLAPSED_ROW_COUNT}>
          {summary.byStaff.map((total) => (
            <TotalItem
              key={total.staffId}
              title={total.displayName}
              total={total}
              leading={
                <Avatar
                  name={total.displayName}
                  photoUrl={total.photoUrl}
                  colorIndex={colorIndexes.get(total.staffId)}
                />
              }
            />
          ))}
        </ExpandablePanelList>
      </Section>
      <Section title="By service">
        <ExpandablePanelList itemsLabel="services" collapsedCount={COLLAPSED_ROW_COUNT}>
          {summary.byService.map((total) => (
            <TotalItem
              key={total.serviceId ?? 'none'}
              title={total.name ?? 'No service selected'}
              total={total}
            />
          ))}
        </ExpandablePanelList>
      </Section>
    </>
  );
}
