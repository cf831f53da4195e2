import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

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

/** Adds to app.json the native settings that it cannot express. */
export default function extendConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return withLargerAsyncStorage(config);
}
