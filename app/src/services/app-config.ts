import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function findApiUrl(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured === 'string') return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  // In development the server runs on the machine that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

export const apiUrl = findApiUrl();

export const appVersion = Constants.expoConfig?.version ?? '';

const configuredDsn: unknown = Constants.expoConfig?.extra?.sentryDsn;

/** Empty when the build has none. */
export const sentryDsn = typeof configuredDsn === 'string' ? configuredDsn : '';
