import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { validate as isUuid } from 'uuid';
import { useGetChargeQuery, usePayChargeMutation } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ErrorNotice } from '@/components/shared/Notice';
import { QueryFallback } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { useAppDispatch } from '@/store/hooks';
import { chargeOpened } from '@/store/pendingChargeSlice';
import { ChargeSummary, SUMMARY_HEIGHT } from './ChargeSummary';
import { PaymentResultView } from './PaymentResultView';
import { findRefusal, REFUSALS_BY_STATUS, RefusedChargeView } from './RefusedChargeView';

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
