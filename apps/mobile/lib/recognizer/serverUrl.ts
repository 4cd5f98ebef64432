import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = '8787';

/** The configured server, or else the machine that serves the app: `localhost` would be the phone. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');

  const appHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = appHost?.replace(/(:\d+)?(\/.*)?$/, '') ?? 'localhost';
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT || DEFAULT_PORT}`;
}
