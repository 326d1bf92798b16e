import swagger from '@fastify/swagger';
import { errorSchema } from '@running-club/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Describes the routes that are added afterwards, from their zod schemas. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Running Club', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, ...document }) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          security: document.route.config?.public ? [] : [{ accessToken: [] }],
          response: { ...(schema?.response as object), default: errorSchema },
        },
      }),
  });
}
