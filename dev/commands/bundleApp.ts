import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^(\.\.)?\/?dev\/|\/@gable\/dev\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ assets: z.array(z.object({ path: z.string() })) })),
});

async function sumAssetBytes(platform: string): Promise<number> {
  const { fileMetadata } = metadataSchema.parse(
    JSON.parse(await readFile('mobile/dist/metadata.json', 'utf8')),
  );
  let byteCount = 0;
  for (const asset of fileMetadata[platform]?.assets ?? []) {
    byteCount += (await stat(path.join('mobile/dist', asset.path))).size;
  }
  return byteCount;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join('mobile/dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')),
  );
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(`${platform} bundle holds modules from dev/: ${devModules.join(', ')}`);
  }

  const bundleSize = formatMegabytes((await stat(bundlePath)).size);
  const assetSize = formatMegabytes(await sumAssetBytes(platform));
  console.log(
    `${platform}: bundle ${bundleSize}, assets ${assetSize}, ${sources.length} modules, none from dev/`,
  );
}

await runExpo(
  'mobile',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  // A release bundle requires an address, and these bundles are only inspected.
  { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://gable.invalid' },
);
for (const platform of PLATFORMS) await checkBundle(platform);
