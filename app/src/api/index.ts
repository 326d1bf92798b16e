import { SERVER_TIME_HEADER, tokensSchema } from '@running-club/core';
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
  const response = await http
    .request({ ...config, headers: { ...config.headers, Authorization } })
    .catch(() => undefined);
  const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
  if (serverTime) {
    serverClock.hear(serverTime);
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

async function fetchNewTokens(signIn: SignIn) {
  try {
    const refreshToken = await credentials.newestRefreshToken(signIn);
    const tokens = await send(tokensSchema, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    await credentials.rotate(signIn, tokens);
  } catch (error) {
    // Only the server's own refusal signs the runner out; no signal doesn't.
    if (!isRefusal(error)) {
      throw error;
    }
    if (signIn === credentials.current()) {
      handleSignInEnded();
    }
    throw signedOutError();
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

/** A call as the signed-in runner. */
export async function call<T>(
  replySchema: ZodType<T>,
  config: AxiosRequestConfig,
): Promise<T> {
  const signIn = credentials.current();
  if (!signIn) {
    throw signedOutError();
  }
  const { accessToken } = signIn.tokens;
  const reply = await send(replySchema, config, accessToken).catch(
    async error => {
      if (!(error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      await renew(signIn, accessToken);
      return send(replySchema, config, signIn.tokens.accessToken);
    },
  );
  // One account's answer must never land in the next account's stores.
  if (signIn !== credentials.current()) {
    throw signedOutError();
  }
  return reply;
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
