import { assertOwner, DomainError, matchesConfirmation, shortTextSchema } from '@gable/domain';
import { z } from 'zod';

import { deleteHome } from './deleteHome';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import type { Server, ServerContext } from '../serverContext';

export function registerHomeDeletionRoute(server: Server, context: ServerContext): void {
  server.delete(
    '/homes/:id',
    {
      schema: {
        summary: 'Delete a home with its records and files',
        params: idParamsSchema,
        body: z.strictObject({ confirmationName: shortTextSchema }),
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      const caller = { homeId: request.params.id, userId: request.session.userId };
      await deleteHome(context, caller, ({ home }) => {
        assertOwner(home, caller.userId);
        if (!matchesConfirmation(request.body.confirmationName, home.name)) {
          throw new DomainError('invalid_input', "confirmationName differs from the home's name", {
            confirmationName: 'That name doesn’t match.',
          });
        }
      });
      return reply.status(204).send();
    },
  );
}
