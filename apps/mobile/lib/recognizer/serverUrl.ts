const DEFAULT_PORT = '8787';

/**
 * The configured server, or else the machine that serves the app: `localhost` would be the phone.
 * In Expo Go and in a debug build, Expo points `location` at the dev server.
 */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  return `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT || DEFAULT_PORT}`;
}
