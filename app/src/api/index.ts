import {
  MINUTE_MS,
  SERVER_TIME_HEADER,
  tokensSchema,
} from '@running-club/core';
import axios, { type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { credentials, type SignIn } from './credentials';
import {
  ApiError,
  errorFrom,
  isRefusal,
  signedOutError,
  unreadableReply,
} from './errors';
import { serverClock } from './serverClock';

const TIMEOUT_MS = 20_000;
/** Well within an access token's life. */
const SURELY_UNEXPIRED_MS = 5 * MINUTE_MS;

export const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });

let handleSignInEnded = () => {};

/** Runs when the server no longer accepts the current sign-in. */
export function onSignInEnded(handler: () => void) {
  handleSignInEnded = handler;
}

/** A call that needs no sign-in, or brings its own access token. */
export async function send<T>(
  replySchema: ZodType<T>,
  config: AxiosRequestConfig,
  accessToken?: string,
): Promise<T> {
  const Authorization = accessToken && `Bearer ${accessToken}`;
  const sentAt = Date.now();
  const response = await http
    .request({ ...config, headers: { ...config.headers, Authorization } })
    .catch(() => undefined);
  const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
  if (serverTime) {
    serverClock.hear(serverTime, sentAt);
  }
  if (!response || response.status >= 300) {
    throw errorFrom(response);
  }
  const reply = replySchema.safeParse(response.data);
  if (!reply.success || !serverTime) {
    throw unreadableReply();
  }
  return reply.data;
}

/** Answers the error for the call that found the sign-in refused. */
function end(signIn: SignIn): ApiError {
  if (signIn === credentials.current()) {
    handleSignInEnded();
  }
  return signedOutError();
}

async function fetchNewTokens(signIn: SignIn) {
  try {
    const refreshToken = await credentials.newestRefreshToken(signIn);
    const sentAt = Date.now();
    const tokens = await send(tokensSchema, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
      signal: signIn.calls.signal,
    });
    signIn.renewedAt = sentAt;
    await credentials.rotate(signIn, tokens);
  } catch (error) {
    // Only the server's own refusal signs the runner out; no signal doesn't.
    throw isRefusal(error) ? end(signIn) : error;
  } finally {
    signIn.renewal = undefined;
  }
}

/** Replaces a refused access token. Calls refused together share one refresh. */
export async function renew(signIn: SignIn, refusedToken: string) {
  if (signIn.tokens.accessToken === refusedToken) {
    await (signIn.renewal ??= fetchNewTokens(signIn));
  }
}

const isUnauthorized = (error: unknown) =>
  error instanceof ApiError && error.status === 401;

/** A 401 gets one refresh. A second one ends the sign-in. */
async function sendAs<T>(
  signIn: SignIn,
  replySchema: ZodType<T>,
  config: AxiosRequestConfig,
): Promise<T> {
  const { signal } = signIn.calls;
  const sendWith = (token: string) =>
    send(replySchema, { ...config, signal }, token);
  const { accessToken } = signIn.tokens;
  try {
    return await sendWith(accessToken);
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
  }
  await renew(signIn, accessToken);
  return sendWith(signIn.tokens.accessToken).catch(error => {
    if (!isUnauthorized(error)) {
      throw error;
    }
    if (Date.now() - (signIn.renewedAt ?? 0) < SURELY_UNEXPIRED_MS) {
      throw end(signIn);
    }
    // The app was suspended meanwhile, and the new token has expired too.
    return sendAs(signIn, replySchema, config);
  });
}

/** A call as the signed-in runner. */
export async function call<T>(
  replySchema: ZodType<T>,
  config: AxiosRequestConfig,
): Promise<T> {
  const signIn = credentials.current();
  if (!signIn) {
    throw signedOutError();
  }
  return sendAs(signIn, replySchema, config).finally(() => {
    // One account's answer must never land in the next account's stores.
    if (signIn !== credentials.current()) {
      throw signedOutError();
    }
  });
}

export const get = <T>(schema: ZodType<T>, url: string, params?: object) =>
  call(schema, { url, params });

const write =
  (method: string) =>
  <T>(schema: ZodType<T>, url: string, data: object = {}) =>
    call(schema, { method, url, data });

export const post = write('POST');
export const put = write('PUT');
export const patch = write('PATCH');

export const remove = <T>(schema: ZodType<T>, url: string) =>
  call(schema, { method: 'DELETE', url });
