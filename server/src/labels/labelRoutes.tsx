import { ITEM_LINK_PATH, labelSheetSchema } from '@gable/domain';

import { drawLabels } from './drawLabels';
import { ItemLinkPage } from './ItemLinkPage';
import { loadLabels } from './loadLabels';
import { getHomeAccess } from '../homes/homeAccess';
import { idParamsSchema } from '../http/schemas';
import { sendPdf } from '../pdf/sendPdf';
import { sendPublicPage } from '../public-pages/sendPublicPage';
import type { Server, ServerContext } from '../serverContext';

export function registerLabelRoutes(server: Server, context: ServerContext): void {
  server.post(
    '/homes/:id/labels',
    {
      schema: {
        summary: 'Render QR labels for items and tasks as a PDF',
        produces: ['application/pdf'],
        params: idParamsSchema,
        body: labelSheetSchema,
      },
    },
    async ({ params, body, session }, reply) => {
      const { home } = await getHomeAccess(context.db, params.id, session.userId);
      const labels = await loadLabels(context, home, body);
      return sendPdf(reply, { title: 'QR labels', fileName: 'labels.pdf' }, (output) =>
        drawLabels(output, labels, body.usedLabelCount),
      );
    },
  );

  server.get(
    `${ITEM_LINK_PATH}/:id`,
    {
      config: { isPublic: true },
      schema: {
        summary: "Serve the page that opens an item's label in the app",
        produces: ['text/html'],
        params: idParamsSchema,
      },
    },
    (request, reply) => sendPublicPage(reply, <ItemLinkPage itemId={request.params.id} />),
  );
}
