import { field } from '@running-club/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

import type { Caller } from '../auth/caller';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every other route needs a sign-in. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** Unset on public routes. */
    caller: Caller;
  }
}

export type Routes = FastifyPluginAsyncZod<Services>;

export const PUBLIC = { public: true };

export const idParams = z.object({ id: field.id });

export const noContent = { 204: z.null() };

/** For a create that may be resent: 201 the first time, then 200. */
export const createdOrFound = <Schema>(schema: Schema) => ({
  200: schema,
  201: schema,
});
