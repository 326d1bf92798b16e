import type { ErrorReply } from '@running-club/core';

/** A request that the server declines, with the reason that the client gets. */
export class Refusal extends Error {
  readonly reply: ErrorReply;
  readonly retryAfterSec?: number;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    extra: { fields?: ErrorReply['fields']; retryAfterSec?: number } = {},
  ) {
    super(message);
    this.reply = { code, message, fields: extra.fields };
    this.retryAfterSec = extra.retryAfterSec;
  }
}

interface Issue {
  path: readonly PropertyKey[];
  message: string;
}

/** Each field gets the first of its messages. */
export function malformed(issues: readonly Issue[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    fields[String(path[0] ?? 'body')] ??= message;
  }
  const message = Object.entries(fields)
    .map(([name, problem]) => `${name}: ${problem}`)
    .join(' ');
  return new Refusal(400, 'invalid', message, { fields });
}

export const malformedField = (name: string, message: string) =>
  malformed([{ path: [name], message }]);

export const unauthorized = (message = 'Sign in to continue.') =>
  new Refusal(401, 'unauthorized', message);

export const forbidden = (message: string, code = 'forbidden') =>
  new Refusal(403, code, message);

function refusalOn(
  status: number,
  code: string,
  message: string,
  field?: string,
) {
  const fields = field ? { [field]: message } : undefined;
  return new Refusal(status, code, message, { fields });
}

/** Also for what exists but is not the caller's to see. */
export const notFound = (subject: string, field?: string) =>
  refusalOn(404, 'not_found', `That ${subject} was not found.`, field);

export const againstRule = (code: string, message: string, field?: string) =>
  refusalOn(422, code, message, field);
