import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { chargeDeferred } from '@/store/pendingChargeSlice';
import { parseChargeLink } from '@/utils/chargeLink';

/**
 * The router drops a link to a protected route, so this stores the charge for `StartRedirect`. The
 * caller must stay mounted across a sign-out, after which the launch URL would be read again.
 */
export function useChargeLinkDeferral(isSignedIn: boolean): void {
  const dispatch = useAppDispatch();
  const handleUrl = useEffectEvent((url: string | null) => {
    const chargeId = url && parseChargeLink(url);
    if (chargeId && !isSignedIn) dispatch(chargeDeferred(chargeId));
  });

  useEffect(() => {
    handleUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
