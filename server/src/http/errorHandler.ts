import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Database } from '../db/database';
import { Refusal } from './refusal';

const FRAMEWORK_CODES: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

function toRefusal(error: FastifyError, database: Database): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (database.isUnavailable(error)) {
    const message =
      "The server can't use its database right now. Try again shortly.";
    return new Refusal(503, 'unavailable', message, { retryAfterSec: 2 });
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Refusal(status, FRAMEWORK_CODES[status] ?? 'malformed', error.message)
    : new Refusal(
        500,
        'internal',
        'Something went wrong on the server. Try again.',
      );
}

export function errorHandler(database: Database) {
  return (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => {
    const refusal = toRefusal(error, database);
    if (refusal.status >= 500) {
      request.log.error({ err: error, req: request }, 'Request failed');
    }
    if (refusal.retryAfterSec) {
      reply.header('retry-after', refusal.retryAfterSec);
    }
    reply.code(refusal.status).send(refusal.reply);
  };
}

/** URLs can hold a calendar's secret, and a database error's details a row's values. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.routeOptions?.url,
  }),
  err: ({ name, code, message, stack = '' }: FastifyError) => ({
    type: name,
    code,
    message,
    stack,
  }),
};
