import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^(\.\.)?\/?dev\/|\/@gable\/dev\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join('mobile/dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')),
  );
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`${platform} bundle holds modules from dev/: ${devModules.join(', ')}`);

  const { size } = await stat(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}

await runExpo(
  'mobile',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  // A release bundle requires an address, and these bundles are only inspected.
  { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://gable.invalid' },
);
for (const platform of PLATFORMS) await checkBundle(platform);
