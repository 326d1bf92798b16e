/* eslint-env jest */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The real server in a process of its own, for the tests of one file. */
export function withRealServer() {
  const server = { setupCode: 'TESTCODE', clock: Date };
  const folder = mkdtempSync(join(tmpdir(), 'club-'));
  let child;
  beforeAll(async () => {
    child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts'], {
      cwd: join(__dirname, '../..'),
      env: { PORT: '0', DATA_DIR: folder, SETUP_CODE: server.setupCode },
    });
    const [greeting] = await once(child.stdout, 'data');
    [server.url] = String(greeting).match(/http\S+/);
  }, 60_000);
  afterAll(async () => {
    child.kill('SIGKILL');
    await once(child, 'exit');
    rmSync(folder, { recursive: true });
  });
  return server;
}
