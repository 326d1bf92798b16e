import { seedClub } from '../../server/src/demo/seed';
import { addRace, ok, PASSWORD, Person, request } from '../../server/test/club';

/** A Tuesday, shortly before the evening's sessions. */
const NOW = '2027-03-02T17:35:00Z';

export const LONG_RACE_NAME =
  'Wendlebury Moor and Upper Marshwood Valley Midwinter Memorial Half Marathon 2027';

/** Fills an empty server with the made-up demo club. */
export async function seedDemoClub(server) {
  server.clock.set(NOW);
  const { signIns } = await seedClub(server.db, {
    now: server.clock.now(),
    password: PASSWORD,
  });
  async function signIn(email) {
    const tokens = await ok(
      request(server, 'POST', '/auth/login', { email, password: PASSWORD }),
    );
    return new Person(server, email, tokens);
  }
  return {
    admin: await signIn(signIns.admin),
    runner: await signIn(signIns.runner),
  };
}

/** The longest name, bib and time that a race can have. */
export const addLongestRace = (runner, fields = {}) =>
  addRace(runner, {
    name: LONG_RACE_NAME,
    date: '2027-02-28',
    bib: 'WM-2027-88',
    distanceKm: 160.9,
    officialTimeSec: 86_399,
    isPublic: true,
    ...fields,
  });
