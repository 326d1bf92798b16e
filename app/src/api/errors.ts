import { errorSchema } from '@running-club/core';
import type { AxiosResponse } from 'axios';

/** A call that failed, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Absent when no reply came. */
    readonly status?: number,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }

  /** The server said no, so sending the same again won't help. */
  get isRefusal(): boolean {
    return !!this.status && this.status < 500 && this.status !== 429;
  }
}

export function errorFrom(response: AxiosResponse | undefined): ApiError {
  if (!response) {
    return new ApiError('unreachable', "Can't reach the club's server.");
  }
  const { data: reply } = errorSchema.safeParse(response.data);
  return reply
    ? new ApiError(reply.code, reply.message, response.status, reply.fields)
    : unreadableReply();
}

/** Such as a Wi-Fi sign-in page or a proxy's error, which decide nothing. */
export const unreadableReply = () =>
  new ApiError('bad_reply', "The club's server gave an unexpected answer.");

export const signedOutError = () =>
  new ApiError('signed_out', 'You have been signed out.', 401);

export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.isRefusal;

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : 'Something went wrong.';
