import { expect, test } from 'vitest';

import { addRace, ok } from '../server/test/club';
import { startWorld } from './browser';
import { createLink } from './link';

/** An admin who has seen their one race and the club's one session. */
async function startOnLink() {
  const world = await startWorld();
  // Just after midnight, so that the form's 18:30 today is still ahead.
  world.server.clock.set('2027-02-01T00:30:00Z');
  const club = await world.foundClub();
  const session = await club.addSession();
  await addRace(club.admin);
  const link = createLink();
  const app = await world.openAs(club.admin, { prepare: link.prepare });
  await app.see('Park 5K');
  await app.tab('Sessions');
  await app.see('10 seats left');
  link.writes.length = 0;
  const list = path => ok(club.admin.get(path));
  const seats = `/sessions/${session.id}/registrations`;
  return {
    app,
    link,
    session,
    names: async () => (await list('/races')).map(race => race.name).sort(),
    titles: async () =>
      (await list('/sessions')).map(({ title }) => title).sort(),
    statuses: async () => (await list(seats)).map(({ status }) => status),
    spinner: app.find('progressbar', 'Working'),
    retry: app.find('button', 'Retry'),
  };
}

/** Two taps on one spot, far enough apart for a quick answer to land between. */
async function doubleTap({ page, find }, name) {
  const button = find('button', name);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.evaluate(
    async ([left, top]) => {
      const tap = () => globalThis.document.elementFromPoint(left, top).click();
      tap();
      await new Promise(resolve => setTimeout(resolve, 250));
      tap();
    },
    [x + width / 2, y + height / 2],
  );
}

test('on a slow link, saved screens show at once and each wait has a spinner', async () => {
  const { app, link, session, names, spinner } = await startOnLink();
  let release = link.hold();
  await app.page.reload();
  await app.see('Park 5K');
  await app.addRace('Valley run', '2600');
  await app.see('Not sent yet');
  await app.tab('Sessions');
  await doubleTap(app, 'Sign up: Track night');
  await spinner.waitFor();
  expect(await app.page.getByText("You're in").count()).toBe(0);
  await app.tap('My past sessions');
  await app.find('progressbar', 'Loading').waitFor();

  release();
  await app.see('No past sessions yet');
  await app.tap('Back');
  await app.see("You're in");
  await expect.poll(names).toEqual(['Park 5K', 'Valley run']);
  expect(link.writes.filter(call => call.includes(session.id))).toHaveLength(1);

  await app.tab('Profile');
  release = link.hold();
  await app.tap('Club updates', 'switch');
  await spinner.waitFor();
  expect(await app.find('switch', 'Club updates').isChecked()).toBe(false);
  release();
  await spinner.waitFor({ state: 'detached' });
});

test('on a quick link, a double tap does not undo itself', async () => {
  const { app, statuses } = await startOnLink();
  await doubleTap(app, 'Sign up: Track night');
  await app.find('button', 'Cancel: Track night').click({ trial: true });
  expect(await statuses()).toEqual(['registered']);

  await app.tap(/Track night.*seats left/);
  await app.tap('Manage this session');
  await doubleTap(app, 'Absent: Ada Admin');
  await app.find('button', 'Undo: Ada Admin').click({ trial: true });
  expect(await statuses()).toEqual(['absent']);
});

test('a failed sign-up offers a retry, and a lost answer is made good', async () => {
  const { app, link, statuses, retry } = await startOnLink();
  link.fault = 'down';
  await app.tap('Sign up: Track night');
  await app.see("Can't reach the club's server.");
  await app.find('button', 'Sign up: Track night').click({ trial: true });
  link.fault = 'overloaded';
  await retry.click();
  await app.see('unexpected answer');
  await app.find('button', 'Sign up: Track night').click({ trial: true });
  expect(await statuses()).toEqual([]);
  link.fault = 'none';
  await retry.click();
  await app.see("You're in");

  link.fault = 'losesAnswers';
  await app.tap('Cancel: Track night');
  await app.find('button', 'Sign up: Track night').waitFor();
  expect(await statuses()).toEqual(['cancelled']);
});

test('a race saved on a broken link is kept, and arrives once', async () => {
  const { app, link, names, spinner } = await startOnLink();
  await app.tab('Races');
  link.fault = 'losesAnswers';
  await app.addRace('Valley run', '2600');
  await app.see("Can't reach the club's server.");
  link.fault = 'overloaded';
  await app.page.reload();
  await app.see('Not sent yet');
  await app.see('unexpected answer');

  link.fault = 'none';
  const release = link.hold();
  await app.tap('Try again');
  await spinner.waitFor();
  release();
  await app.page.getByText('Not sent yet').waitFor({ state: 'detached' });
  expect(await names()).toEqual(['Park 5K', 'Valley run']);
});

test('a failed form keeps its input, makes no twin, and takes its retry away when discarded', async () => {
  const { app, link, titles, retry } = await startOnLink();
  async function failToAdd(title, fault) {
    await app.tap('New session');
    await app.fill({ Title: title });
    link.fault = fault;
    await app.tap('Save');
    await retry.waitFor();
    link.fault = 'none';
  }
  await app.tab('Manage');
  await failToAdd('Hills', 'losesAnswers');
  expect(await app.find('textbox', 'Title').inputValue()).toBe('Hills');
  await retry.click();

  await failToAdd('Strides', 'overloaded');
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.find('button', 'New session').waitFor();
  // Sooner than the toast would go by itself.
  await retry.waitFor({ state: 'detached', timeout: 3000 });
  expect(await titles()).toEqual(['Hills', 'Track night']);
});
