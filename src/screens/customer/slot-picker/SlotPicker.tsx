import { type ReactElement, type ReactNode, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import type { Availability, Service } from '@/api/generated';
import { MemberRow } from '@/components/bookings/MemberRow';
import { SummaryBar } from '@/components/bookings/SummaryBar';
import { DayPicker } from '@/components/calendar/DayPicker';
import { SlotGrid, SlotGridSkeleton } from '@/components/calendar/SlotGrid';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { QueryFallback, QueryView } from '@/components/shared/QueryView';
import { toWallClock } from '@/utils/dates';
import { playHaptic } from '@/utils/haptics';
import { NoSlotsPanel } from './NoSlotsPanel';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';
import {
  type SlotSelection,
  type SlotSelectionOptions,
  useSlotSelection,
} from './useSlotSelection';

export interface ChosenSlot {
  start: string;
  /** Null means anyone. */
  staffId: string | null;
}

interface SlotOptionsProps {
  selection: SlotSelection;
  teamAvailability: Availability;
}

function SlotOptions({ selection, teamAvailability }: SlotOptionsProps): ReactElement {
  const { staff } = teamAvailability;
  if (staff.length === 0) {
    return (
      <MessageView
        icon="account-off-outline"
        tone="neutral"
        title="Nobody takes this booking"
        message="No one on the team is offering these services in one booking right now."
      />
    );
  }
  return (
    <>
      {selection.isMemberUnavailable && (
        <Notice
          icon="account-switch-outline"
          message="That team member can't be booked for these services, so you're seeing anyone available."
        />
      )}
      {staff.length > 1 && (
        <MemberRow
          members={staff}
          selectedId={selection.member?.id}
          onSelect={selection.selectMember}
        />
      )}
      <DayPicker
        availability={selection.availability ?? teamAvailability}
        date={selection.date}
        onSelect={selection.selectDate}
      />
      <QueryView query={selection.slotsQuery} skeleton={<SlotGridSkeleton />}>
        {({ items, nextAvailableDate }) =>
          items.length > 0 ? (
            <SlotGrid
              slots={items}
              selectedStart={selection.start}
              onSelect={selection.selectStart}
            />
          ) : (
            <NoSlotsPanel selection={selection} nextAvailableDate={nextAvailableDate} />
          )
        }
      </QueryView>
    </>
  );
}

interface SlotPickerProps extends SlotSelectionOptions {
  title: string;
  businessName: string;
  services: Service[];
  /** Rejects with an `ApiError`, which the picker shows. */
  onConfirm: (slot: ChosenSlot) => Promise<void>;
  /** Shown above the members. */
  children: ReactNode;
}

export function SlotPicker({
  title,
  businessName,
  services,
  onConfirm,
  children,
  ...options
}: SlotPickerProps): ReactElement {
  const selection = useSlotSelection(options);
  const { teamQuery, member, start, refetch } = selection;
  const [isConfirming, setIsConfirming] = useState(false);
  const [error, setError] = useState<unknown>();

  function selectStart(newStart?: string): void {
    setError(undefined);
    selection.selectStart(newStart);
  }

  async function confirmSlot(): Promise<void> {
    if (!start) return;
    setError(undefined);
    setIsConfirming(true);
    try {
      await onConfirm({ start, staffId: member?.id ?? null });
    } catch (confirmError) {
      playHaptic('error');
      setError(confirmError);
      setIsConfirming(false);
      // A refused write invalidates its tags too, so the slots are already refreshing.
      if (hasErrorCode(confirmError, 'slot_taken', 'outside_hours', 'start_not_bookable'))
        selection.selectStart(undefined);
    }
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <SummaryBar
        title={start ? toWallClock(start).format('ddd D, h:mm A') : 'Choose a time'}
        services={services}
        action={{
          label: 'Confirm',
          isDisabled: !start,
          isLoading: isConfirming,
          onPress: confirmSlot,
        }}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={businessName} isFooterBar footer={footer} onRefresh={refetch}>
      {children}
      {teamQuery.currentData ? (
        <SlotOptions
          selection={{ ...selection, selectStart }}
          teamAvailability={teamQuery.currentData}
        />
      ) : (
        <QueryFallback query={{ ...teamQuery, refetch }} skeleton={<SlotPickerSkeleton />} />
      )}
    </Screen>
  );
}
