import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { malformed, Refusal } from './refusal';

function compileSerializer(schema: z.ZodType) {
  // This target writes `nullable`, which compiles to a plain null check.
  const jsonSchema = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io: 'input',
  });
  return fastJson(jsonSchema as Schema);
}

/** Requests are parsed by their zod schemas, and replies written by code compiled from theirs. */
export function configureJson(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: malformed(error.issues) } : { value: data };
  });

  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let serialize: ((reply: unknown) => string) | undefined;
    return reply => (serialize ??= compileSerializer(schema))(reply);
  });

  // HTTP clients often name a content type even when they send no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => {
    const message = 'Send the body as application/json.';
    done(body.length ? new Refusal(415, 'unsupported_type', message) : null);
  });
}
