import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetAccountQuery } from '@/api/generated';
import { RealtimeProvider } from '@/api/RealtimeProvider';
import { Screen } from '@/components/navigation/Screen';
import { QueryFallback } from '@/components/shared/QueryView';
import { AccountContext } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { NameScreen } from '@/screens/auth/NameScreen';
import { RoleScreen } from '@/screens/auth/RoleScreen';
import { BookingReminders } from '@/screens/customer/reminders/BookingReminders';

/** Holds every signed-in route back until the account is loaded and has a name and a role. */
export function SignedInLayout(): ReactElement {
  const accountQuery = useGetAccountQuery();
  const { data: account } = useQueryContent(accountQuery);

  if (!account) {
    return (
      <Screen title="Tenora" leadingButton="none">
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }
  return (
    <AccountContext value={account}>
      {account.name === null && <NameScreen />}
      {account.name !== null && account.role === null && <RoleScreen />}
      {account.name !== null && account.role !== null && (
        <RealtimeProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" />
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Screen name="business" options={{ animation: 'fade' }} />
          </Stack>
          <BookingReminders />
        </RealtimeProvider>
      )}
    </AccountContext>
  );
}
