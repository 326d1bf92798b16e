import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { request, signUp } from '../club';
import {
  BUILT,
  runCli,
  scratchDatabase,
  scratchDirectory,
  startProcess,
} from '../process';

function makeCertificate() {
  const directory = scratchDirectory();
  const TLS_CERT = join(directory, 'cert.pem');
  const TLS_KEY = join(directory, 'key.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...options.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY],
    { stdio: 'ignore' },
  );
  return { TLS_CERT, TLS_KEY };
}

test('with a certificate, the API and the live socket are served over TLS alone', async () => {
  const env = await scratchDatabase('sqlite');
  const { tokens } = await signUp(await startProcess(env, [], BUILT));
  const certificate = makeCertificate();
  const { url } = await startProcess({ ...env, ...certificate }, [], BUILT);
  const ca = readFileSync(certificate.TLS_CERT);

  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  const [reply] = await once(get(`${url}/me`, { ca, headers }), 'response');
  expect(reply.statusCode).toBe(200);
  expect(reply.headers['strict-transport-security']).toContain('max-age');

  const socket = new WebSocket(`${url.replace('https', 'wss')}/live`, { ca });
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: tokens.accessToken }));
  const [message] = await once(socket, 'message');
  expect(JSON.parse(message)).toEqual({ type: 'ready' });

  await expect(
    fetch(`${url.replace('https', 'http')}/health`),
  ).rejects.toThrow();
});

test('without one, the server refuses to listen beyond loopback', async () => {
  const env = { ...(await scratchDatabase('sqlite')), HOST: '0.0.0.0' };
  expect(await runCli([], env, BUILT).exited).toEqual({
    code: 1,
    output: expect.stringContaining('needs TLS_CERT and TLS_KEY'),
  });
});

test.each([
  ['the named proxy', '127.0.0.1', 401],
  ['anyone else', '127.0.0.2', 429],
])(
  "a client's forwarded address is believed from %s: %s gives %i",
  async (_, TRUST_PROXY, statusForNextClient) => {
    const env = { ...(await scratchDatabase('sqlite')), TRUST_PROXY };
    const server = await startProcess(env, [], BUILT);
    const { email } = await signUp(server);
    async function guessFrom(address) {
      const { status } = await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': address,
        },
        body: JSON.stringify({ email, password: 'not the password' }),
      });
      return status;
    }

    for (let count = 0; count < 10; count++) {
      await guessFrom('192.0.2.1');
    }
    expect(await guessFrom('192.0.2.1')).toBe(429);
    expect(await guessFrom('192.0.2.2')).toBe(statusForNextClient);
    const { headers } = await request(server, 'GET', '/health');
    expect(headers.get('strict-transport-security')).toContain('max-age');
  },
);
