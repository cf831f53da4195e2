import { STATUS_CODES } from 'node:http';

import swagger from '@fastify/swagger';
import { errorBodySchema, HTTP_STATUS_BY_ERROR_CODE } from '@gable/domain';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../../package.json';
import type { Server, ServerContext } from '../serverContext';

declare module 'fastify' {
  interface FastifySchema {
    /** Published in place of `body`, for a route whose handler validates the body itself. */
    documentedBody?: z.ZodType;
  }
}

/** The first match wins. Any other route is tagged with the first segment of its path. */
const PATH_PATTERN_BY_TAG = {
  accounts: /^\/(auth|me)\b/,
  members: /^\/(invites|members)\b/,
  sync: /^\/homes\/:id\/(mutations|changes)$/,
  reports: /^\/homes\/:id\/(reports|labels|export)\b/,
  files: /^\/(pages|documents\/:id)\//,
  shares: /\/share\b/,
  'web-pages': /^\/(sign-in|join|privacy|label|fonts)\b/,
  server: /^\/(health|openapi\.json)$/,
};

const API_DESCRIPTION = [
  'The `code` of an error determines its status.',
  '',
  '| Code | Status |',
  '| --- | --- |',
  ...Object.entries(HTTP_STATUS_BY_ERROR_CODE).map(([code, status]) => `| ${code} | ${status} |`),
].join('\n');

const responseSchemasSchema = z.record(z.string(), z.instanceof(z.ZodType)).default({});

function getTag(url: string): string {
  const match = Object.entries(PATH_PATTERN_BY_TAG).find(([, pattern]) => pattern.test(url));
  return match?.[0] ?? url.split('/')[1] ?? url;
}

/** A route lists its JSON and empty responses in `response`, and other media types in `produces`. */
function describeResponses({ response, produces }: FastifySchema): Record<string, unknown> {
  const schemaByStatus = responseSchemasSchema.parse(response);
  const responses: Record<string, unknown> = { default: errorBodySchema.describe('Error') };
  for (const [status, schema] of Object.entries(schemaByStatus)) {
    responses[status] = schema.describe(STATUS_CODES[status] ?? status);
  }
  if (produces) {
    const content: Record<string, { schema: z.ZodType }> = {};
    for (const mediaType of produces) {
      content[mediaType] = { schema: mediaType.startsWith('text/') ? z.string() : z.file() };
    }
    if (schemaByStatus[200]) content['application/json'] = { schema: schemaByStatus[200] };
    responses[200] = { description: STATUS_CODES[200], content };
  }
  return responses;
}

/** Describes the routes that are registered after this call. */
export async function registerOpenApi(server: Server, { publicUrl }: ServerContext): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gable API', version: packageJson.version, description: API_DESCRIPTION },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          tags: [getTag(input.url)],
          security: input.route.config?.isPublic ? [] : undefined,
          body: input.schema.documentedBody ?? input.schema.body,
          response: describeResponses(input.schema),
          // @fastify/swagger would apply these media types to the error response too.
          produces: undefined,
        },
      }),
  });
  server.get(
    '/openapi.json',
    {
      config: { isPublic: true },
      schema: { summary: 'Get this description', response: { 200: z.unknown() } },
    },
    () => server.swagger(),
  );
}
