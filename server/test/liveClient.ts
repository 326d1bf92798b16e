import { liveEventSchema } from '@running-club/core';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { ok, type Person } from './club';

export async function openSocket(server: { url: string }) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const events: object[] = [];
  socket.on('message', data =>
    events.push(liveEventSchema.parse(JSON.parse(String(data)))),
  );
  const closed = new Promise<number>(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    events,
    /** Resolves with the close code. */
    closed,
    send: (message: unknown) =>
      socket.send(
        typeof message === 'string' ? message : JSON.stringify(message),
      ),
    /** Waits up to 3 seconds for a matching event, and then forgets all so far. */
    async receives(...expected: object[]) {
      const matchers = expected.map(event => expect.objectContaining(event));
      await expect
        .poll(() => events, { timeout: 3000, interval: 10 })
        .toEqual(expect.arrayContaining(matchers));
      events.length = 0;
    },
  };
}

export async function goLive(person: Person) {
  // Refreshes an expired token.
  await ok(person.get('/me'));
  const live = await openSocket(person.server);
  live.send({ type: 'auth', token: person.tokens.accessToken });
  await live.receives({ type: 'ready' });
  return live;
}

export async function follow(manager: Person, session: { id: string }) {
  const live = await goLive(manager);
  live.send({ type: 'follow', sessionId: session.id });
  await live.receives({ type: 'registrations', sessionId: session.id });
  return live;
}
