import { execFileSync } from 'node:child_process';

/** Vitest's global setup: one build serves all production tests of a run. */
export default function buildProductionServer(): void {
  execFileSync(process.execPath, ['--import=tsx', 'build.ts'], { cwd: 'server' });
}
