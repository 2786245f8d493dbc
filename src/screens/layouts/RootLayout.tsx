import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components/shared/ToastHost';
import { useTheme } from '@/design-system';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';
import { useChargeLinkDeferral } from './useChargeLinkDeferral';

export function RootLayout(): ReactElement {
  const { isDark, colors } = useTheme();
  const isSignedIn = useAppSelector(selectToken) !== null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useChargeLinkDeferral(isSignedIn);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
