import Constants from 'expo-constants';

declare global {
  interface Window {
    /** Set by the browser tests, so that one export serves any port. */
    tickbookProxyUrl?: string;
  }
}

/** The browser preview reaches the API through the proxy. */
export function getPreviewApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_PROXY_PORT ?? '8001';
  return window.tickbookProxyUrl ?? `http://${window.location.hostname}:${port}`;
}

/** A phone reaches the API on the computer that serves its bundle. */
export function getExpoGoApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
