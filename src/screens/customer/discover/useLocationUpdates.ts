import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/config/dependencies';
import { usePermission } from '@/hooks/usePermission';
import { useAppDispatch } from '@/store/hooks';
import { locationDenied, updateLocation } from '@/store/locationSlice';

/**
 * Asks for the location permission if the user has never answered, and updates the store's location
 * on mount and on foreground. Returns the function that asks again or retries the fix.
 */
export function useLocationUpdates(): () => void {
  const dispatch = useAppDispatch();
  const { permission, requestAccess } = usePermission(useDevice().location);
  const showPrompt = useEffectEvent(requestAccess);

  useEffect(() => {
    if (permission === undefined) return undefined;
    if (permission !== 'granted') {
      dispatch(locationDenied());
      if (permission === 'undetermined') void showPrompt();
      return undefined;
    }
    void dispatch(updateLocation());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(updateLocation());
    });
    return () => subscription.remove();
  }, [dispatch, permission]);

  return () => void (permission === 'granted' ? dispatch(updateLocation()) : requestAccess());
}
