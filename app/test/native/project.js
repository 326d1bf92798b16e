import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const inApp = (...parts) => path.resolve(__dirname, '../..', ...parts);
export const inPackages = (...parts) => inApp('../node_modules', ...parts);
export const read = file => readFileSync(inApp(file), 'utf8');
export const missing = files => files.filter(file => !existsSync(file));
export const scratchFolder = () =>
  mkdtempSync(path.join(tmpdir(), 'running-club-'));

export const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export const runNode = (args, cwd) =>
  execFileSync(process.execPath, args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });
