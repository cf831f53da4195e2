import {
  DomainError,
  HTTP_STATUS_BY_ERROR_CODE,
  sharedProjectSchema,
  shareLinkSchema,
} from '@gable/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { ExpiredSharePage } from './ExpiredSharePage';
import { findSharedProject } from './findSharedProject';
import { ProjectSharePage } from './ProjectSharePage';
import { createShareLink, revokeShareLink } from './shareLinks';
import { emptyResponseSchema, idParamsSchema } from '../http/schemas';
import { PUBLIC_PAGE_HEADERS, sendPublicPage } from '../public-pages/sendPublicPage';
import type { Server, ServerContext } from '../serverContext';

function sendExpiredPage(reply: FastifyReply): FastifyReply {
  return sendPublicPage(
    reply.status(HTTP_STATUS_BY_ERROR_CODE.share_expired),
    <ExpiredSharePage />,
  );
}

export function registerShareRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/projects/:id/share',
    {
      schema: {
        summary: "Create a project's share link, or get its active one",
        params: idParamsSchema,
        response: { 200: shareLinkSchema },
      },
    },
    (request) => createShareLink(context, request.params.id, request.session.userId),
  );

  server.delete(
    '/projects/:id/share',
    {
      schema: {
        summary: "Revoke a project's share link",
        params: idParamsSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      await revokeShareLink(context, request.params.id, request.session.userId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/share/:token',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Get a shared project as HTML, or as JSON for `Accept: application/json`',
        produces: ['text/html'],
        params: z.object({ token: z.string() }),
        response: { 200: sharedProjectSchema },
      },
    },
    async (request, reply) => {
      const share = await findSharedProject(context.db, request.params.token);
      if (!request.headers.accept?.includes('application/json')) {
        return share
          ? sendPublicPage(reply, <ProjectSharePage share={share} />)
          : sendExpiredPage(reply);
      }
      reply.headers(PUBLIC_PAGE_HEADERS);
      if (!share) {
        throw new DomainError('share_expired', 'share token is expired, revoked or unknown');
      }
      return share;
    },
  );
}
