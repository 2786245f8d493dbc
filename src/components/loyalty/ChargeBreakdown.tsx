import type { ReactElement } from 'react';
import type { Charge } from '@/api/generated';
import { DetailItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { formatCents } from '@/utils/money';
import { joinNames } from '@/utils/text';

interface ChargeBreakdownProps {
  charge: Pick<Charge, 'services' | 'subtotalCents' | 'discountCents' | 'amountCents'>;
  staffName?: string;
}

/** What was bought and, when a reward applies, the arithmetic of its discount. */
export function ChargeBreakdown({ charge, staffName }: ChargeBreakdownProps): ReactElement {
  const hasDiscount = charge.discountCents > 0;
  return (
    <PanelList>
      <DetailItem
        label={joinNames(charge.services) || 'Amount'}
        value={formatCents(charge.subtotalCents)}
      />
      {hasDiscount && (
        <DetailItem
          label="Treat"
          value={`−${formatCents(charge.discountCents)}`}
          valueColor="rewardText"
        />
      )}
      {hasDiscount && <DetailItem label="Total" value={formatCents(charge.amountCents)} />}
      {staffName && <DetailItem label="With" value={staffName} />}
    </PanelList>
  );
}
