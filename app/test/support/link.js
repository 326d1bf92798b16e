import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';

import { network } from '../fakes';

const passBack = (answer, reply) =>
  answer.pipe(reply.writeHead(answer.statusCode, answer.headers));

/** What can happen to a call on its way. `forward` passes it to the server. */
export const FAULTS = {
  unreachable: ({ reply }) => reply.destroy(),
  unavailable: ({ reply }) => reply.writeHead(503).end('Service Unavailable'),
  lostReply: ({ reply, forward }) => forward(() => reply.destroy()),
  spoiltToken({ call, forward }) {
    call.headers.authorization = 'Bearer spoilt';
    forward();
  },
};

/** The network between one phone and the server. Nothing passes while the phone is offline. */
export async function openLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const faults = new Map();
  const sockets = new Set();
  /** Each call that left the phone, as in `POST /updates`. */
  const calls = [];

  const relay = createServer((call, reply) => {
    const { method, url: path, headers } = call;
    const route = `${method} ${path.split('?')[0]}`;
    const forward = (onAnswer = answer => passBack(answer, reply)) =>
      call
        .pipe(request({ hostname, port, method, path, headers }, onAnswer))
        .on('error', () => reply.destroy());

    calls.push(route);
    const fault = network.online ? faults.get(route) : FAULTS.unreachable;
    return fault ? fault({ call, reply, forward }) : forward();
  });

  relay.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  relay.on('upgrade', ({ url, headers }, phone) => {
    if (!network.online || faults.has(`GET ${url}`)) {
      return phone.destroy();
    }
    const server = connect(port, hostname);
    const lines = Object.entries(headers).map(header => header.join(': '));
    server.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    phone.pipe(server).pipe(phone);
    phone.on('error', () => {}).on('close', () => server.destroy());
    server.on('error', () => phone.destroy());
  });

  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    countOf: route => calls.filter(made => made === route).length,
    disturb: (route, fault) => faults.set(route, fault),
    mend: () => faults.clear(),

    /** The server answers `route` at once, but the phone hears it only on `release`. */
    holdReplies(route) {
      const held = [];
      faults.set(route, ({ reply, forward }) =>
        forward(answer => held.push(() => passBack(answer, reply))),
      );
      return {
        count: () => held.length,
        release() {
          faults.delete(route);
          held.forEach(pass => pass());
        },
      };
    },

    close() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
