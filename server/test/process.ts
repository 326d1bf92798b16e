import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

export function scratchDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'running-club-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the command in a process of its own, with no settings but these. */
export function runCli(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI, ...args], {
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
  return { exited, stop, printed };
}

export async function startProcess(
  env: Record<string, string>,
  args: string[] = [],
) {
  const cli = runCli(args, env);
  const url = await cli.printed(/is at (\S+)\n/);
  return { ...cli, url, setupCode: env.SETUP_CODE, clock: { now: Date.now } };
}
