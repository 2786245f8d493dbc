import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { type AppDependencies, DependenciesContext } from '@/config/dependencies';
import { darkTheme, lightTheme, ThemeContext } from '@/design-system';
import type { AppStore } from '@/store/createStore';
import { startRefetchListeners } from '@/store/refetchListeners';

interface AppProvidersProps {
  dependencies: AppDependencies;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ dependencies, store, children }: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(
    () => startRefetchListeners(store.dispatch, dependencies.device),
    [dependencies, store],
  );

  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <ThemeContext value={theme}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </StoreProvider>
    </DependenciesContext>
  );
}
