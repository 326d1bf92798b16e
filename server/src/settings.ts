import { field } from '@running-club/core';
import * as z from 'zod';

const LOOPBACK = /^(localhost|::1|127(\.\d{1,3}){3})$/i;
const PORT_MESSAGE = 'must be a number from 0 to 65535';

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number(PORT_MESSAGE)
      .int(PORT_MESSAGE)
      .min(0, PORT_MESSAGE)
      .max(65_535, PORT_MESSAGE)
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .regex(
        /^(\s*(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)\s*(,|$))+$/i,
        "must list the proxy's addresses, such as 10.0.0.5 or 10.0.0.0/24",
      )
      .optional(),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
      .optional(),
    SETUP_CODE: z
      .string()
      .overwrite(field.normalizeCode)
      .min(1, 'must hold letters or digits')
      .optional(),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
  })
  .refine(env => !env.TLS_CERT === !env.TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine(env => LOOPBACK.test(env.HOST) || env.TLS_CERT || env.TRUST_PROXY, {
    path: ['HOST'],
    error:
      'beyond loopback needs TLS_CERT and TLS_KEY, or TRUST_PROXY naming the TLS proxy in front',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}.`,
    );
    throw new Error(problems.join(' '));
  }
  return data;
}
