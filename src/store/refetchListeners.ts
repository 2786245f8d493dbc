import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import type { Device } from '@/device/device';
import type { AppDispatch } from './createStore';

/** Refetches the queries in use on foreground and on reconnect. Returns the function that stops. */
export function startRefetchListeners(appDispatch: AppDispatch, device: Device): () => void {
  return setupListeners(appDispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    let wasConnected = true;
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    const unsubscribeFromConnectivity = device.subscribeToConnectivity((isConnected) => {
      if (isConnected !== wasConnected) dispatch(isConnected ? onOnline() : onOffline());
      wasConnected = isConnected;
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  });
}
