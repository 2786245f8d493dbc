import { useFonts } from 'expo-font';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { AppProviders } from '@/AppProviders';
import type { AppDependencies } from '@/config/dependencies';
import { fontAssets, iconFontAssets } from '@/design-system';
import { type AppStore, createStore } from '@/store/createStore';

const routes = require.context('../app');

void SplashScreen.preventAutoHideAsync();

/** The root of both entry points. The splash screen stays until the fonts and the cache are read. */
export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const [store, setStore] = useState<AppStore>();
  const isReady = store !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void createStore(dependencies).then(setStore);
  }, [dependencies]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders dependencies={dependencies} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
