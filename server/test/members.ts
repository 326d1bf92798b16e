import { randomUUID } from 'node:crypto';

import { insertMany } from '../src/db/batches';
import { Person, type TestClub } from './club';
import type { StandIn } from './standIn';

/** Made in the database, since hashing 500 passwords would be most of the test. */
export async function addSignedInMembers(
  server: StandIn,
  club: TestClub,
  count: number,
) {
  const users = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    email: `${randomUUID()}@example.org`,
    displayName: `Runner ${index}`,
    passwordHash: '',
    clubId: club.id,
    createdAt: server.clock.now(),
  }));
  return server.app.services.transact(async ({ db }) => {
    await insertMany(db, 'users', users);
    const people: Person[] = [];
    for (const { id, email } of users) {
      const tokens = await server.app.services.tokens.startSignIn(db, id);
      people.push(Object.assign(new Person(server, email, tokens), { id }));
    }
    return people;
  });
}
