import { expect, test } from 'vitest';

import { startWorld } from './browser';

const LIMIT_BYTES = 500_000;

test('the sign-in page shows after at most 500 kB of page, styles and scripts', async () => {
  const { open } = await startWorld();
  const requests = [];
  const app = await open({
    prepare: page => page.on('request', request => requests.push(request)),
  });
  await app.find('button', 'Sign in').waitFor();

  // The page shows without waiting for its fonts.
  const needed = requests.filter(request => request.resourceType() !== 'font');
  const sizes = await Promise.all(needed.map(request => request.sizes()));
  const bytes = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(needed.map(request => request.resourceType())).toContain('script');
  expect(bytes).toBeLessThanOrEqual(LIMIT_BYTES);
});
