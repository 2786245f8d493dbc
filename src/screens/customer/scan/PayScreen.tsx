import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { validate as isUuid } from 'uuid';
import { type Charge, useGetChargeQuery, usePayChargeMutation } from '@/api/generated';
import { ChargeBreakdown } from '@/components/loyalty/ChargeBreakdown';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { GradientFill } from '@/components/shared/GradientFill';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { CATEGORY_STYLES, Column, Icon, radius, Text } from '@/design-system';
import { useAppDispatch } from '@/store/hooks';
import { chargeOpened } from '@/store/pendingChargeSlice';
import { formatCents } from '@/utils/money';
import { PaymentResultView } from './PaymentResultView';
import { findRefusal, REFUSALS_BY_STATUS, RefusedChargeView } from './RefusedChargeView';

const SUMMARY_HEIGHT = 232;

function ChargeSummary({ charge }: { charge: Charge }): ReactElement {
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
      <Notice
        icon="information-outline"
        message="You pay at the counter. Confirming only records your visit."
      />
    </>
  );
}

function ChargePayment({ chargeId }: { chargeId: string }): ReactElement {
  const chargeQuery = useGetChargeQuery({ chargeId });
  const [payCharge, payment] = usePayChargeMutation();
  const charge = chargeQuery.currentData;

  if (payment.data) return <PaymentResultView result={payment.data} />;

  // After an attempt, only the payment's answer counts. If its response was lost, the charge reads
  // as paid, and confirming again returns the real result.
  const refusal = payment.isUninitialized
    ? (findRefusal(chargeQuery.error) ?? (charge && REFUSALS_BY_STATUS[charge.status]))
    : findRefusal(payment.error);
  if (refusal) return <RefusedChargeView refusal={refusal} />;

  const footer = charge && (
    <>
      <ErrorNotice error={payment.error} />
      <Button
        label="Confirm"
        isLoading={payment.isLoading}
        onPress={() => payCharge({ chargeId })}
      />
    </>
  );
  return (
    <Screen title="Your visit" leadingButton="close" footer={footer}>
      {charge ? (
        <ChargeSummary charge={charge} />
      ) : (
        <QueryFallback
          query={chargeQuery}
          skeleton={<Skeleton height={SUMMARY_HEIGHT} rounding="xl" />}
        />
      )}
    </Screen>
  );
}

export function PayScreen(): ReactElement {
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(chargeOpened()), [dispatch]);

  if (!isUuid(chargeId)) return <RefusedChargeView refusal="not_found" />;
  // A link from the phone's camera reuses an open pay screen, which can hold an earlier result.
  return <ChargePayment key={chargeId} chargeId={chargeId} />;
}
