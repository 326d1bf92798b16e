import type { FastifyInstance } from 'fastify';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Services } from '../services';
import { eraseDeletedAccounts, pruneExpiredRows } from './cleanupJobs';
import {
  completeSessions,
  extendOpenSeries,
  sendReminders,
} from './sessionJobs';

const INTERVAL_MS = 15_000;

const JOBS = [
  sendReminders,
  completeSessions,
  extendOpenSeries,
  eraseDeletedAccounts,
  pruneExpiredRows,
];

/** Does everything that is due. A failure holds back no other task, and is retried on the next run. */
export async function runJobs(
  { db, clock, transact }: Services,
  onError: (error: unknown) => void,
): Promise<void> {
  for (const job of JOBS) {
    const tasks = await job(db, clock.now()).catch(onError);
    for (const task of tasks ?? []) {
      await transact(task).catch(onError);
      // SQLite never yields by itself, and a long catch-up must not hold up requests.
      await nextTurn();
    }
  }
}

/** Runs the jobs once the app listens, and then on an interval until it closes. */
export function scheduleJobs(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  function run() {
    running ??= runJobs(app.services, err =>
      app.log.error({ err }, 'Job failed'),
    ).finally(() => (running = undefined));
    return running;
  }

  app.addHook('onListen', async () => {
    timer = setInterval(run, INTERVAL_MS);
    await run();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
