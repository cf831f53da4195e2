import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import packageJson from '../../package.json';
import type { Server, ServerContext } from '../serverContext';

/** Describes the routes that are registered after this call. */
export async function registerOpenApi(server: Server, { publicUrl }: ServerContext): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gable API', version: packageJson.version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      return { url, schema: input.route.config?.isPublic ? { ...schema, security: [] } : schema };
    },
  });
  server.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { summary: 'Get this description' } },
    () => server.swagger(),
  );
}
