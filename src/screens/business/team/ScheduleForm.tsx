import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  type MemberSchedule,
  type UpdateMemberScheduleApiArg,
  useGetMemberScheduleQuery,
  useUpdateMemberScheduleMutation,
} from '@/api/generated';
import { AffectedBookingsView } from '@/components/bookings/AffectedBookingsView';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { QueryView } from '@/components/shared/QueryView';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text';
import { useMemberRoute } from './useMemberRoute';

export type ScheduleChanges = UpdateMemberScheduleApiArg['body'];

interface ScheduleFormProps {
  title: string;
  /** Undefined until the user has edited something. */
  changes: ScheduleChanges | undefined;
  /** Receives the saved schedule with `changes` applied. */
  children: (schedule: MemberSchedule) => ReactNode;
}

/** Loads and saves a member's schedule, then lists the bookings that no longer fit it. */
export function ScheduleForm({ title, changes, children }: ScheduleFormProps): ReactElement {
  const toast = useToast();
  const memberIds = useMemberRoute();
  const scheduleQuery = useGetMemberScheduleQuery(memberIds);
  const schedule = scheduleQuery.currentData;
  const [updateSchedule, { data: result, isLoading, error }] = useUpdateMemberScheduleMutation();

  const closeForm = useEffectEvent(() => {
    toast.showSuccess(`${title} saved.`);
    goBack();
  });
  useEffect(() => {
    if (result?.affectedBookings.length === 0) closeForm();
  }, [result]);

  if (result && result.affectedBookings.length > 0) {
    return (
      <AffectedBookingsView
        title={`${title} saved`}
        subtitle={result.displayName}
        summary={`${formatCount(result.affectedBookings.length, 'booking no longer fits', 'bookings no longer fit')} their hours or services.`}
        bookings={result.affectedBookings}
      />
    );
  }

  const footer = schedule?.canEdit && (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Save"
        isDisabled={!changes}
        isLoading={isLoading}
        onPress={() => changes && updateSchedule({ ...memberIds, body: changes })}
      />
    </>
  );

  return (
    <Screen title={title} subtitle={schedule?.displayName} footer={footer}>
      {schedule?.canEdit === false && (
        <Notice tone="neutral" icon="lock-outline" message="Only the owner can change this." />
      )}
      <QueryView query={scheduleQuery}>
        {(savedSchedule) => children({ ...savedSchedule, ...changes })}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={changes !== undefined && !result} />
    </Screen>
  );
}
