import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, useWindowDimensions } from 'react-native';
import { type Booking, type Charge, useGetBusinessProfileQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import type { TitleBarProps } from '@/components/navigation/TitleBar';
import { Notice } from '@/components/shared/Notice';
import { Skeleton, SkeletonGroup } from '@/components/shared/Skeleton';
import { Column, sizes } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { AmountDisplay } from './AmountDisplay';
import { applyKey } from './amountEntry';
import { createChargeDraft, mergeServices } from './chargeDraft';
import { ChargeOptions } from './ChargeOptions';
import { ChargeSubmitButton } from './ChargeSubmitButton';
import { Keypad } from './Keypad';
import { ServiceChips } from './ServiceChips';

/** Below these window heights the form gives up space, so that the keypad needs no scrolling. */
const SINGLE_ROW_OPTIONS_HEIGHT = 780;
const DENSE_LAYOUT_HEIGHT = 640;

interface ChargeFormProps extends TitleBarProps {
  /** Supplies the services, prices, member and client. */
  booking?: Booking;
  onCreated: (charge: Charge) => void;
}

export function ChargeForm({ booking, onCreated, ...titleBar }: ChargeFormProps): ReactElement {
  const { businessId } = useMembership();
  const { height } = useWindowDimensions();
  const profileQuery = useGetBusinessProfileQuery({ businessId });
  const { data: profile } = useQueryContent(profileQuery);
  const form = useForm({ defaultValues: createChargeDraft(booking) });
  const isDense = height < DENSE_LAYOUT_HEIGHT;

  function renderServices(): ReactElement {
    if (profile || booking) {
      const services = mergeServices(booking?.services ?? [], profile?.services ?? []);
      return <ServiceChips form={form} services={services} />;
    }
    if (profileQuery.isError) {
      const action = { label: 'Retry', onPress: () => void profileQuery.refetch() };
      return (
        <Notice tone="neutral" icon="wifi-off" message="Services didn't load" action={action} />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.touchTarget} rounding="full" />
      </SkeletonGroup>
    );
  }

  const footer = (
    <ChargeSubmitButton
      form={form}
      bookingId={booking?.id}
      onCreated={(charge) => {
        onCreated(charge);
        form.reset();
      }}
    />
  );
  return (
    <Screen {...titleBar} isScrollable={false} footer={footer}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Column gap={isDense ? 'sm' : 'md'} paddingX="gutter" style={{ flexGrow: 1 }}>
          <AmountDisplay form={form} isDense={isDense} />
          {renderServices()}
          <ChargeOptions
            form={form}
            staff={profile?.staff ?? []}
            booking={booking}
            isSingleRow={height < SINGLE_ROW_OPTIONS_HEIGHT}
          />
          <Keypad
            onPressKey={(key) => form.setValue('amount', applyKey(form.getValues('amount'), key))}
          />
        </Column>
      </ScrollView>
    </Screen>
  );
}
