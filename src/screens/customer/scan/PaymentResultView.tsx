import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import type { PaymentResult } from '@/api/generated';
import { STAMP_COUNT } from '@/components/loyalty/cardText';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { LoyaltyCard } from '@/components/loyalty/LoyaltyCard';
import { OUTCOME_ICONS } from '@/components/loyalty/outcomeIcons';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, Row, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getBookAgainLink } from '@/utils/bookAgainLink';
import { playHaptic } from '@/utils/haptics';
import { Confetti } from './Confetti';
import { describePayment } from './paymentText';

export function PaymentResultView({ result }: { result: PaymentResult }): ReactElement {
  const { outcome, card, charge, staffId, staffName } = result;
  const { title, message } = describePayment(result);
  const hasEarnedReward = outcome === 'reward_earned';
  useAnnouncement(`${title}. ${message}`);
  useEffect(() => playHaptic('success'), []);

  const footer = (
    <Row gap="md" wrap>
      <Button
        label="Book again"
        variant="secondary"
        isFlexible
        onPress={() =>
          router.replace(getBookAgainLink(card.businessId, { services: charge.services, staffId }))
        }
      />
      <Button label="Done" isFlexible onPress={() => router.dismissTo('/cards')} />
    </Row>
  );

  return (
    <Screen leadingButton="none" footer={footer}>
      <Column align="center" gap="sm">
        <Column paddingY="xs">
          {hasEarnedReward && <Confetti />}
          <TintedIcon {...OUTCOME_ICONS[outcome]} size="large" />
        </Column>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {/* The server has already reset a completed card, but this moment shows it full. */}
      <LoyaltyCard
        card={hasEarnedReward ? { ...card, count: STAMP_COUNT } : card}
        hasNewStamp={hasEarnedReward || outcome === 'visit_added'}
      />
      <ChargeBreakdown charge={charge} staffName={staffName} />
    </Screen>
  );
}
