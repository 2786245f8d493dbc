import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, QrScannerProps } from './device';
import { toPermissionState } from './nativePermissions';

function QrScanner({ isTorchOn, onScan }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const nativeCamera: Camera = {
  QrScanner,
  getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
};
