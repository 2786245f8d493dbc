import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Charge } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { Button } from '@/components/shared/Button';
import { GradientFill } from '@/components/shared/GradientFill';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { BRAND_GRADIENT, Column, MAX_PINNED_FONT_SCALE, Row, spacing, Text } from '@/design-system';
import { formatCents } from '@/utils/money';
import { joinNames } from '@/utils/text';
import { CountdownText } from './ChargeCountdown';
import { PaymentQrCode } from './PaymentQrCode';
import { useChargeUpdates } from './useChargeUpdates';
import { useUnpaidChargeActions } from './useUnpaidChargeActions';

function ChargeHeadline({ charge }: { charge: Charge }): ReactElement {
  const { business, services, subtotalCents, discountCents, amountCents } = charge;
  return (
    <Column align="center">
      <Text role="heading" variant="bodyStrong" color="onGradient" numberOfLines={1}>
        {business.name}
      </Text>
      <Text variant="amount" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(amountCents)}
      </Text>
      <Column align="center" gap="sm">
        {discountCents > 0 && (
          <Pill
            tone="rewardSolid"
            icon="gift"
            label={`${formatCents(subtotalCents)} − ${formatCents(discountCents)} Treat`}
          />
        )}
        {services.length > 0 && (
          <Text
            color="onGradientSecondary"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {joinNames(services)}
          </Text>
        )}
      </Column>
    </Column>
  );
}

interface PendingChargeViewProps {
  charge: Charge;
  fetchedAtMs: number;
  isOffline: boolean;
}

/** Shows the code and waits for its scan. Closing it leaves the charge pending. */
export function PendingChargeView({
  charge,
  fetchedAtMs,
  isOffline,
}: PendingChargeViewProps): ReactElement {
  // Releasing fails on Android once the activity is gone, and nothing is held by then.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const refetchCharge = useChargeUpdates(charge.id);
  const actions = useUnpaidChargeActions();
  const customerName = charge.details?.customer?.name;
  const waitingText = customerName ? `Waiting for ${customerName}…` : 'Waiting for the scan…';

  return (
    <Column
      flex={1}
      style={{
        paddingTop: insets.top + spacing.sm,
        paddingBottom: insets.bottom + spacing.md,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <GradientFill gradient={BRAND_GRADIENT} hasCircles={false} />
      <LightStatusBar />
      <Row justify="space-between" paddingX="gutter">
        <IconButton icon="close" label="Close" variant="onGradient" onPress={goBack} />
        <Button
          label="Can't scan?"
          variant="onGradient"
          isCompact
          isLoading={actions.recordingChargeId !== undefined}
          onPress={() => actions.startRecording(charge)}
        />
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ChargeHeadline charge={charge} />
        <Column align="center" justify="center" style={styles.code}>
          <PaymentQrCode chargeId={charge.id} />
        </Column>
        <Text
          variant="heading"
          color="onGradient"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {isOffline ? 'No connection. Retrying…' : waitingText}
        </Text>
        <CountdownText charge={charge} fetchedAtMs={fetchedAtMs} onExpire={refetchCharge} />
      </ScrollView>
      <Column paddingX="gutter">
        <Button
          label="Cancel charge"
          variant="onGradient"
          onPress={() => actions.startCancelling(charge)}
        />
      </Column>
      {actions.sheet}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  code: { flexGrow: 0.4, paddingVertical: spacing.sm },
});
