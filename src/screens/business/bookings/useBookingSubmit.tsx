import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import type { MutationResult } from '@/api/mutationResult';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ErrorNotice, Notice } from '@/components/shared/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const OVERLAP_MESSAGE = 'That time overlaps another booking. Pick another.';

interface Attempt {
  requestKey: string;
  allowOutsideHours: boolean;
  error: unknown;
}

interface BookingSubmit {
  submit: () => void;
  /** The last refusal of the current request: a notice, or the outside-hours confirmation. */
  feedback: ReactElement;
}

/**
 * Sends `request`, and repeats it with `allowOutsideHours` once staff confirm. The confirmation
 * lasts while `request` is unchanged, so a retry after a lost response sends the same body.
 */
export function useBookingSubmit<Request extends object>(
  request: Request | undefined,
  sendRequest: (body: Request & { allowOutsideHours: boolean }) => Promise<MutationResult>,
): BookingSubmit {
  const [lastAttempt, setLastAttempt] = useState<Attempt>();
  const requestKey = JSON.stringify(request ?? null);
  const attempt = lastAttempt?.requestKey === requestKey ? lastAttempt : undefined;
  const isOverlap = hasErrorCode(attempt?.error, 'slot_taken');
  useAnnouncement(isOverlap ? OVERLAP_MESSAGE : undefined);

  async function sendBooking(allowOutsideHours: boolean): Promise<void> {
    if (!request) return;
    setLastAttempt(undefined);
    const { error } = await sendRequest({ ...request, allowOutsideHours });
    setLastAttempt({ requestKey, allowOutsideHours, error });
  }

  function renderFeedback(): ReactElement {
    if (isOverlap) return <Notice tone="danger" icon="calendar-alert" message={OVERLAP_MESSAGE} />;
    if (!hasErrorCode(attempt?.error, 'outside_hours'))
      return <ErrorNotice error={attempt?.error} />;
    return (
      <ConfirmSheet
        title="Book outside working hours?"
        message="Some of this booking falls outside working hours or in time off, when the team member may be away."
        confirmLabel="Book this time"
        cancelLabel="Go back"
        onConfirm={() => void sendBooking(true)}
        onClose={() => setLastAttempt(undefined)}
      />
    );
  }

  return {
    submit: () => void sendBooking(attempt?.allowOutsideHours ?? false),
    feedback: renderFeedback(),
  };
}
