// Saves a picture of every stop:
// npx tsx e2e/tour/pictures.ts <folder> [width] [height] [text scale]
import { join } from 'node:path';

import { takeTour } from '.';
import { startStandIn } from '../../server/test/standIn';
import { launchChromium, openApp } from '../app';

const SETTLE_MS = 300;

const [folder = 'pictures', ...numbers] = process.argv.slice(2);
const [width, height, textScale] = numbers.map(Number);
const server = await startStandIn();
const browser = await launchChromium();
try {
  await takeTour(
    server,
    () => openApp(browser, server.url, { width, height, textScale }),
    async ({ name, page }) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(folder, `${name}.png`) });
    },
  );
} finally {
  await browser.close();
  await server.close();
}
