import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { insertMany } from '../src/db/batches';
import { ok, Person, register, type Server, type TestClub } from './club';
import type { StandIn } from './standIn';

/** Made in the database, since hashing 500 passwords would be most of the test. */
async function addSignedInMembers(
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

/** 500 runners, spread over `targets`, tap at once for 50 seats. Three rounds, the later ones on open connections. */
export async function expectExactRush(
  server: StandIn,
  club: TestClub,
  targets: Server[],
) {
  const members = await addSignedInMembers(server, club, 500);
  const runners = members.map((member, index) =>
    member.via(targets[index % targets.length]),
  );
  for (let round = 0; round < 3; round++) {
    const session = await club.addSession({ capacity: 50 });
    const replies = await Promise.all(
      runners.map(runner => register(runner, session)),
    );
    const answered = (status: number) =>
      runners
        .filter((_, index) => replies[index].status === status)
        .map(runner => runner.id);
    expect({
      seated: answered(201).length,
      full: answered(409).length,
    }).toEqual({ seated: 50, full: 450 });
    const list = await ok(
      club.manager.get(`/sessions/${session.id}/registrations`),
    );
    expect(list.map(entry => entry.userId).sort()).toEqual(
      answered(201).sort(),
    );
  }
}
