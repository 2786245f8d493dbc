import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { useAppSelector } from '@/store/hooks';

/** Opens the side that was used last or, the first time, the one that the role selects. */
export function StartRedirect(): ReactElement {
  const { role, memberships } = useAccount();
  const lastSide = useAppSelector((state) => state.preferences.side);
  const side = lastSide ?? (role === 'customer' ? 'customer' : 'business');

  if (side === 'business' && memberships.length > 0) return <Redirect href="/business/agenda" />;
  if (lastSide === null && role === 'owner') return <Redirect href="/business-setup" />;
  return <Redirect href="/discover" />;
}
