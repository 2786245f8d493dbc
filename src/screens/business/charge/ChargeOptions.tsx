import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  type Booking,
  type ProfileStaffMember,
  useListRedeemableRewardsPagesInfiniteQuery,
} from '@/api/generated';
import { getListItems } from '@/components/shared/QueryList';
import { MemberPickerSheet } from '@/components/team/MemberPickerSheet';
import { useMembership } from '@/hooks/useAccount';
import type { ChargeDraftForm, Payer } from './chargeDraft';
import { ContactOrWalkInSheet } from './ContactOrWalkInSheet';
import { type ChargeOption, OptionPanel } from './OptionPanel';
import { listCheckoutOptions, listCounterOptions } from './payerOptions';
import { RewardPickerSheet } from './RewardPickerSheet';

interface ChargeOptionsProps {
  form: ChargeDraftForm;
  staff: ProfileStaffMember[];
  booking?: Booking;
  isSingleRow: boolean;
}

/** Who pays, with or without a reward, and who served. */
export function ChargeOptions({
  form,
  staff,
  booking,
  isSingleRow,
}: ChargeOptionsProps): ReactElement | null {
  const { businessId, staffId: ownStaffId } = useMembership();
  const payer = useWatch({ control: form.control, name: 'payer' });
  const pickedStaffId = useWatch({ control: form.control, name: 'staffId' });
  const [openSheet, setOpenSheet] = useState<'reward' | 'contact' | 'staff'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const customerId = booking?.customerId ?? undefined;
  const rewardsQuery = useListRedeemableRewardsPagesInfiniteQuery(
    customerId ? { businessId, customerId } : skipToken,
  );
  const setPayer = (nextPayer: Payer): void => form.setValue('payer', nextPayer);
  const actions = {
    setPayer,
    pickReward: () => setOpenSheet('reward'),
    pickContact: () => setOpenSheet('contact'),
  };
  const payerOptions = booking
    ? listCheckoutOptions(payer, getListItems(rewardsQuery.currentData), actions)
    : listCounterOptions(payer, actions);

  const staffId = pickedStaffId ?? booking?.staffId ?? ownStaffId;
  const staffName = staff.find(({ id }) => id === staffId)?.displayName ?? booking?.staff.name;
  const staffOption: ChargeOption = {
    icon: 'badge-account-outline',
    iconColor: 'accent',
    title: `Served by ${staffName}`,
    shortTitle: staffName ?? '',
    onPress: () => setOpenSheet('staff'),
  };
  const options = staffName && staff.length > 1 ? [...payerOptions, staffOption] : payerOptions;

  if (options.length === 0) return null;
  return (
    <>
      <OptionPanel options={options} isSingleRow={isSingleRow} />
      {openSheet === 'reward' && (
        <RewardPickerSheet
          customerId={customerId}
          onSelect={(reward) => setPayer({ kind: 'rewardHolder', reward })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'contact' && (
        <ContactOrWalkInSheet
          title="Client without the app"
          onSelect={(contact) =>
            setPayer(contact ? { kind: 'contact', contact } : { kind: 'walkIn' })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'staff' && (
        <MemberPickerSheet
          title="Who served?"
          selectedStaffId={staffId}
          onSelect={(id) => form.setValue('staffId', id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
