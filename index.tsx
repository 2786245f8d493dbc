import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createTransport } from '@/api/transport';
import { AppRoot } from '@/AppRoot';
import { getApiUrl } from '@/config/apiUrl';
import { nativeDevice } from '@/device/nativeDevice';

const dependencies = { device: nativeDevice, transport: createTransport(getApiUrl()) };

function App(): ReactElement {
  return <AppRoot dependencies={dependencies} />;
}

registerRootComponent(App);
