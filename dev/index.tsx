import { createTransport } from '@/api/transport';
import { AppRoot } from '@/AppRoot';
import { DEFAULT_API_PORT } from '@/config/apiUrl';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { browserDevice } from './browser-device/browserDevice';

// Browser tests store the address of their own server here.
const apiUrl =
  sessionStorage.getItem('apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://localhost:${DEFAULT_API_PORT}`;
const dependencies = { device: browserDevice, transport: createTransport(apiUrl) };

function PreviewApp(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(PreviewApp);
