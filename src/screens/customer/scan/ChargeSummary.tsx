import type { ReactElement } from 'react';
import type { Charge } from '@/api/generated';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { GradientFill } from '@/components/shared/GradientFill';
import { Notice } from '@/components/shared/Notice';
import { CATEGORY_STYLES, Column, Icon, radius, Text } from '@/design-system';
import { formatCents } from '@/utils/money';

export const SUMMARY_HEIGHT = 232;

function describeConfirmation({ amountCents, discountCents }: Charge): string {
  if (discountCents === 0) return 'You pay at the counter. Confirming only records your visit.';
  if (amountCents === 0) return 'Confirming uses your Treat. There is nothing to pay.';
  return 'Confirming uses your Treat. You pay the rest at the counter.';
}

export function ChargeSummary({ charge }: { charge: Charge }): ReactElement {
  const { icon, gradient } = CATEGORY_STYLES[charge.business.category];
  return (
    <>
      <Column
        align="center"
        justify="center"
        gap="sm"
        padding="xl"
        style={{ minHeight: SUMMARY_HEIGHT, borderRadius: radius.xl, overflow: 'hidden' }}
      >
        <GradientFill gradient={gradient} />
        <Icon name={icon} size={44} color="onGradient" />
        <Text variant="heading" color="onGradient" align="center">
          {charge.business.name}
        </Text>
        <Text variant="amount" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(charge.amountCents)}
        </Text>
      </Column>
      {(charge.services.length > 0 || charge.discountCents > 0) && (
        <ChargeBreakdown charge={charge} />
      )}
      <Notice icon="information-outline" message={describeConfirmation(charge)} />
    </>
  );
}
