import Constants from 'expo-constants';

export const DEFAULT_API_PORT = 3000;

/** Without EXPO_PUBLIC_API_URL, a development build uses the computer that serves its bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a release build');
  return `http://${metroHost}:${DEFAULT_API_PORT}`;
}
