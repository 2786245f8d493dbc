import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { type Account, useGetAccountQuery } from '@/api/generated';
import { RealtimeProvider } from '@/api/RealtimeProvider';
import { Screen } from '@/components/navigation/Screen';
import { QueryFallback } from '@/components/shared/QueryView';
import { AccountContext } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { NameScreen } from '@/screens/auth/NameScreen';
import { RoleScreen } from '@/screens/auth/RoleScreen';
import { BookingReminders } from '@/screens/customer/reminders/BookingReminders';

function AccountGate({ account }: { account: Account }): ReactElement {
  if (account.name === null) return <NameScreen />;
  if (account.role === null) return <RoleScreen />;
  return (
    <RealtimeProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="business" options={{ animation: 'fade' }} />
      </Stack>
      <BookingReminders />
    </RealtimeProvider>
  );
}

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
      <AccountGate account={account} />
    </AccountContext>
  );
}
