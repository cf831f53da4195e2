import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

const STORAGE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage refuses writes past 6 MB by default. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(
        (entry) => entry.type !== 'property' || entry.key !== STORAGE_SIZE_PROPERTY,
      ),
      { type: 'property', key: STORAGE_SIZE_PROPERTY, value: '200' },
    ],
  }));
}

/** Reminders are local, but the expo-notifications plugin adds the push entitlement regardless. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
}

/** expo-notifications links Firebase Messaging, which by default registers the phone on launch. */
function withoutFirebaseAutoInit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const name of [
      'firebase_messaging_auto_init_enabled',
      'firebase_analytics_collection_enabled',
    ]) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifestConfig;
  });
}

/** The Expo CLI sets NODE_ENV to `production` when it bundles for a release. */
function assertReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, not "${apiUrl}"`,
    );
  }
}

/** Adds to app.json the native settings that it cannot express. */
export default function extendConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  assertReleaseApiUrl();
  return withoutFirebaseAutoInit(withoutPushEntitlement(withLargerAsyncStorage(config)));
}
