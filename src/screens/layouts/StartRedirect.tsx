import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useAppSelector } from '@/store/hooks';
import { selectPendingChargeId } from '@/store/pendingChargeSlice';

/** Opens a pending charge, else the side that was used last, else the one that the role selects. */
export function StartRedirect(): ReactElement {
  const { role, memberships } = useAccount();
  const pendingChargeId = useAppSelector(selectPendingChargeId);
  const lastSide = useAppSelector((state) => state.preferences.side);
  const side = lastSide ?? (role === 'customer' ? 'customer' : 'business');

  if (pendingChargeId) return <Redirect href={`/pay/${pendingChargeId}`} />;
  if (side === 'business' && memberships.length > 0) return <Redirect href="/business/agenda" />;
  if (lastSide === null && role === 'owner') return <Redirect href="/business-setup" />;
  return <Redirect href="/discover" />;
}
