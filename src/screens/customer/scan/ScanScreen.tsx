import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Screen } from '@/components/navigation/Screen';
import { MessageView } from '@/components/shared/MessageView';
import { useDevice } from '@/config/dependencies';
import { Column, useTheme } from '@/design-system';
import { usePermission } from '@/hooks/usePermission';
import { Viewfinder } from './Viewfinder';

export function ScanScreen(): ReactElement {
  const { colors } = useTheme();
  const { camera, openSettings } = useDevice();
  const { permission, requestAccess } = usePermission(camera);
  const isFocused = useIsFocused();
  const requestCameraAccess = useEffectEvent(requestAccess);

  useEffect(() => {
    if (permission === 'undetermined') void requestCameraAccess();
  }, [permission]);

  if (permission === 'denied' || permission === 'blocked') {
    return (
      <Screen title="Scan">
        <MessageView
          icon="camera-off-outline"
          title="Camera access is off"
          message="Tenora needs the camera to read the code at the counter and add your visit."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      </Screen>
    );
  }
  if (permission !== 'granted' || !isFocused)
    return <Column flex={1} style={{ backgroundColor: colors.ink }} />;
  return <Viewfinder onChargeScanned={(chargeId) => router.push(`/pay/${chargeId}`)} />;
}
