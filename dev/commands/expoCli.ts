import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs the Expo CLI in a workspace, with no telemetry and no request to Expo's servers. */
export function spawnExpo(
  workspace: 'mobile' | 'dev',
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: workspace,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}

export async function runExpo(
  workspace: 'mobile' | 'dev',
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawnExpo(workspace, args, environment);
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${child.exitCode}`);
  }
}
