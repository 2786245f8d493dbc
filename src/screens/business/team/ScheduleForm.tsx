import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import {
  type MemberSchedule,
  type UpdateMemberScheduleApiArg,
  useGetMemberScheduleQuery,
  useUpdateMemberScheduleMutation,
} from '@/api/generated';
import { AffectedBookingsView } from '@/components/bookings/AffectedBookingsView';
import { SaveFooter } from '@/components/form/SaveFooter';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/shared/Notice';
import { OfflineNotice, QueryFallback } from '@/components/shared/QueryView';
import { useQueryContent } from '@/hooks/useQueryContent';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text';
import { useMemberRoute } from './useMemberRoute';

export type ScheduleChanges = UpdateMemberScheduleApiArg['body'];

interface ScheduleFormProps {
  title: string;
  /** Undefined until the user has edited something. */
  changes: ScheduleChanges | undefined;
  /** False when the child is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Receives the saved schedule with `changes` applied. */
  children: (schedule: MemberSchedule) => ReactNode;
}

/** Loads and saves a member's schedule, then lists the bookings that no longer fit it. */
export function ScheduleForm({
  title,
  changes,
  isScrollable,
  children,
}: ScheduleFormProps): ReactElement {
  const toast = useToast();
  const memberIds = useMemberRoute();
  const scheduleQuery = useGetMemberScheduleQuery(memberIds);
  const schedule = useQueryContent(scheduleQuery).data;
  const [updateSchedule, status] = useUpdateMemberScheduleMutation();
  const result = status.data;

  const closeForm = useEffectEvent(() => {
    toast.showSuccess(`${title} saved`);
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

  if (!schedule) {
    return (
      <Screen title={title}>
        <QueryFallback query={scheduleQuery} />
      </Screen>
    );
  }

  const notices = (
    <>
      <OfflineNotice query={scheduleQuery} />
      {!schedule.canEdit && (
        <Notice tone="neutral" icon="lock-outline" message="Only the owner can change this." />
      )}
    </>
  );
  const footer = schedule.canEdit && (
    <SaveFooter
      status={status}
      hasChanges={changes !== undefined}
      onSave={() => changes && updateSchedule({ ...memberIds, body: changes })}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={schedule.displayName}
      toolbar={notices}
      footer={footer}
      isFooterBar
      isScrollable={isScrollable}
    >
      {children({ ...schedule, ...changes })}
    </Screen>
  );
}
