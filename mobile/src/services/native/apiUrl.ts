import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/**
 * The server's address. A development build gets its bundle from a computer on the local network,
 * and by default uses the API on that computer. A release build has no such host.
 */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (bundlerHost) {
    return (
      configuredUrl ??
      `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_API_PORT}`
    );
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, not ${configuredUrl}`,
    );
  }
  return configuredUrl;
}
