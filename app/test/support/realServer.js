/* eslint-env jest */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { realNow } from '../fakes/clock';

/** The real server in a process of its own, for the tests of one file. */
export function withRealServer() {
  let child;
  let aheadMs = 0;

  async function answer() {
    const [message] = await once(child, 'message');
    return message;
  }

  const server = {
    clock: { now: () => realNow() + aheadMs },

    /** Resolves once the jobs due at `time` have run. */
    async setTime(time) {
      aheadMs = time - realNow();
      child.send({ aheadMs });
      await answer();
    },
  };

  beforeAll(async () => {
    child = fork(join(__dirname, 'serverProcess.mjs'), {
      cwd: join(__dirname, '../../..'),
      execArgv: ['--import', 'tsx'],
      env: {},
    });
    Object.assign(server, await answer());
  }, 60_000);

  afterAll(async () => {
    child.kill('SIGKILL');
    await once(child, 'exit');
  });

  return server;
}
