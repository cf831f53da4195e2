import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { registerSchemaCompilers } from './schemas';

it('omits the properties that a response schema does not list', async () => {
  const server = Fastify();
  registerSchemaCompilers(server);
  const response = { 200: z.object({ members: z.array(z.object({ name: z.string() })) }) };
  server.get('/', { schema: { response } }, () => ({
    members: [{ name: 'Alex', passwordHash: 'hash' }],
    tokenHash: 'hash',
  }));

  expect((await server.inject('/')).json()).toEqual({ members: [{ name: 'Alex' }] });
});
