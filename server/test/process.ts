import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

import { createTestDatabase } from './standIn';

const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../src/cli.ts', import.meta.url)),
];

/** The command as `npm run build` leaves it. */
export const BUILT = [
  process.execPath,
  fileURLToPath(new URL('../../dist/cli.mjs', import.meta.url)),
];

export function scratchDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'running-club-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export const DATABASE_UNDER_TEST = process.env.TEST_DATABASE_URL
  ? 'postgres'
  : 'sqlite';

/** Settings that name an empty database, which lasts until the test ends. */
export async function scratchDatabase(kind = DATABASE_UNDER_TEST) {
  if (kind === 'sqlite') {
    return { DATA_DIR: scratchDirectory() };
  }
  const { url, drop } = await createTestDatabase();
  onTestFinished(async () => {
    await drop();
  });
  return { DATABASE_URL: url };
}

/** Runs the command in a process of its own, with no settings but these. */
export function runCli(
  args: string[],
  env: Record<string, string> = {},
  [program, ...programArgs] = FROM_SOURCE,
) {
  const child = spawn(program, [...programArgs, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stderr.on('data', data => (output += data));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  onTestFinished(async () => {
    await stop('SIGKILL');
  });

  /** Waits for the pattern to be printed, and answers its first group. */
  async function printed(pattern: RegExp) {
    await expect.poll(() => output, { timeout: 30_000 }).toMatch(pattern);
    return pattern.exec(output)![1];
  }
  return { pid: child.pid, exited, stop, printed };
}

export async function startProcess(
  env: Record<string, string>,
  args: string[] = [],
  command = FROM_SOURCE,
) {
  const cli = runCli(args, env, command);
  const url = await cli.printed(/is at (\S+)\n/);
  return { ...cli, url, setupCode: env.SETUP_CODE, clock: { now: Date.now } };
}
