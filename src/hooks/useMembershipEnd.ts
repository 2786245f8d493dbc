import { useEffect, useEffectEvent, useRef } from 'react';
import type { Membership } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toastSlice';
import { useAccount } from './useAccount';
import { useSideSwitch } from './useSideSwitch';

/**
 * Tells the user when their membership of the open business ends. It leaves the business side, so
 * that another of their businesses never takes its place unnoticed.
 */
export function useMembershipEnd(membership: Membership | undefined): void {
  const dispatch = useAppDispatch();
  const { memberships } = useAccount();
  const { openCustomerSide } = useSideSwitch();
  const previousMembership = useRef(membership);

  const handleEnd = useEffectEvent(({ businessName }: Membership) => {
    dispatch(
      toastShown({ kind: 'info', message: `You're no longer on the ${businessName} team.` }),
    );
    // Without another membership, the layout redirects by itself.
    if (membership) openCustomerSide();
  });

  useEffect(() => {
    const previous = previousMembership.current;
    previousMembership.current = membership;
    if (previous && !memberships.some(({ businessId }) => businessId === previous.businessId))
      handleEnd(previous);
  }, [membership, memberships]);
}
