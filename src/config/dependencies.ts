import { createContext, use } from 'react';
import type { Transport } from '@/api/transport';
import type { Device } from '@/device/device';

/** What an entry point supplies to `AppRoot`. */
export interface AppDependencies {
  device: Device;
  transport: Transport;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside AppProviders');
  return dependencies;
}

export function useDevice(): Device {
  return useDependencies().device;
}
