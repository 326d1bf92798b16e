import { expect, onTestFinished } from 'vitest';

import { foundClub } from '../server/test/club';
import { startStandIn } from '../server/test/standIn';
import { launchChromium, openApp } from './app';

/** A real server and a browser, both closed when the test ends. */
export async function startWorld(chromiumArgs = []) {
  const server = await startStandIn();
  const browser = await launchChromium(chromiumArgs);
  const crashes = [];
  onTestFinished(async () => {
    await browser.close();
    await server.close();
    expect(crashes).toEqual([]);
  });
  const open = ({ prepare = _page => {}, ...screen } = {}) =>
    openApp(browser, server.url, {
      ...screen,
      prepare(page) {
        page.on('pageerror', error => crashes.push(error.message));
        return prepare(page);
      },
    });
  return {
    server,
    open,
    foundClub: () => foundClub(server),
    openAs: async (person, options) => (await open(options)).signIn(person),
  };
}
