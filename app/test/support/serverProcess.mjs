// Runs the server, and lets the parent process set its clock and run its jobs.
import { startStandIn } from '../../../server/test/standIn.ts';

const server = await startStandIn({ env: { RATE_LIMITS: 'off' } });

process.on('message', async ({ aheadMs }) => {
  server.clock.set(Date.now() + aheadMs);
  await server.runJobs();
  process.send('done');
});
process.on('disconnect', () => process.exit());
process.send({ url: server.url, setupCode: server.setupCode });
