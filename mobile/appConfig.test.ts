import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectConfig(environment = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.resolve('node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: 'mobile',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...environment,
      },
    },
  );
  return JSON.parse(stdout)._internal.modResults;
}

/** The permissions that Gradle merges in from the manifests of the installed npm packages. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

const { android, ios } = await introspectConfig();

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('keeps only the permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps records out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('does not allow cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('leaves predictive back off', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': 'false' },
    });
  });

  it('raises the AsyncStorage limit to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('opens gable:// links', () => {
    const intentFilters = application.activity[0]['intent-filter'];

    expect(intentFilters.flatMap((filter) => filter.data)).toContainEqual({
      $: { 'android:scheme': 'gable' },
    });
  });
});

describe('iOS', () => {
  it("declares only the camera, the photo library and the development client's local network", () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('allows cleartext traffic on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('opens gable:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('gable');
  });
});

describe('a release build', () => {
  it.each([undefined, 'http://gable.example'])('fails with EXPO_PUBLIC_API_URL=%s', async (url) => {
    await expect(
      introspectConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url }),
    ).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  it('accepts an HTTPS EXPO_PUBLIC_API_URL', async () => {
    await expect(
      introspectConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://gable.example' }),
    ).resolves.toHaveProperty('android');
  });
});
