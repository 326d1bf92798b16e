import { expect } from 'vitest';

import { ok, register, type Server, type TestClub } from './club';
import { addSignedInMembers } from './members';
import type { StandIn } from './standIn';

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
