import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useRealtimeRoom } from '@/api/RealtimeProvider';
import { MembershipContext, useAccount } from '@/hooks/useAccount';
import { useMembershipEnd } from '@/hooks/useMembershipEnd';
import { useAppSelector } from '@/store/hooks';

/** Provides the selected business, and keeps its screens live. */
export function BusinessLayout(): ReactElement {
  const { memberships } = useAccount();
  const selectedBusinessId = useAppSelector((state) => state.preferences.businessId);
  const membership =
    memberships.find(({ businessId }) => businessId === selectedBusinessId) ?? memberships[0];
  useRealtimeRoom(membership ? `business:${membership.businessId}` : null);
  useRealtimeRoom(
    membership?.permissions.includes('charge') ? `charges:${membership.businessId}` : null,
  );
  useMembershipEnd(membership);

  if (!membership) return <Redirect href="/discover" />;
  return (
    <MembershipContext value={membership}>
      <Stack key={membership.businessId} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </MembershipContext>
  );
}
