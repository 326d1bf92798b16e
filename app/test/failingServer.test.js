import { ok } from '../../server/test/club';
import { launchAs, withPhoneAndClub } from './support/app';
import { FAULTS } from './support/link';
import { logRace, racesOf } from './support/races';
import {
  field,
  fill,
  findAll,
  openTab,
  see,
  seeNo,
  tap,
} from './support/screen';

const world = withPhoneAndClub();

test('an update keeps its text through a 503, no answer and a lost reply, and Retry sends it once', async () => {
  const { club, link, runner } = world;
  const ROUTE = 'POST /updates';
  const typed = { Title: 'Kit sale', Message: 'Vests at half price.' };
  const inbox = () => ok(runner.get('/me/notices'));
  await launchAs(club.admin);
  await openTab('Manage');
  await tap('Send an update');
  await fill(typed);

  link.disturb(ROUTE, FAULTS.unavailable);
  await tap('Send');
  await see("The club's server gave an unexpected answer.");
  link.disturb(ROUTE, FAULTS.unreachable);
  await tap('Retry');
  await see("Can't reach the club's server.");
  expect(await inbox()).toEqual([]);
  link.disturb(ROUTE, FAULTS.lostReply);
  await tap('Retry');
  await findAll('button', 'Retry');
  expect(await inbox()).toHaveLength(1);
  for (const [label, text] of Object.entries(typed)) {
    expect((await field(label)).props.value).toBe(text);
  }

  link.mend();
  await tap('Retry');
  await see(/^Sent to \d+ members/);
  await seeNo('Message');
  expect(link.countOf(ROUTE)).toBe(4);
  expect(await inbox()).toMatchObject([
    { title: typed.Title, body: typed.Message },
  ]);
});

test('a sign-up retried after a lost reply takes one seat, even the last', async () => {
  const { club, link } = world;
  const { id } = await club.addSession({ capacity: 1 });
  await launchAs(world.runner);
  await openTab('Sessions');
  link.disturb(`POST /sessions/${id}/register`, FAULTS.lostReply);
  await tap('Sign up: Track night');
  await see("Can't reach the club's server.");
  link.mend();
  await tap('Retry');
  await findAll('button', 'Cancel: Track night');
  expect(
    await ok(club.admin.get(`/sessions/${id}/registrations`)),
  ).toHaveLength(1);
});

test('a race whose reply is lost stays on the phone, and is saved once', async () => {
  const { link, runner } = world;
  await launchAs(runner);
  link.disturb('POST /races/sync', FAULTS.lostReply);
  await logRace('Valley', '26:00');
  await see(/Can't reach the club's server/);
  await see('Not sent yet');

  link.mend();
  await tap('Try again');
  await seeNo('Not sent yet');
  expect(await racesOf(runner)).toMatchObject([{ name: 'Valley' }]);
});
