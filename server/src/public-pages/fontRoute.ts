import { z } from 'zod';

import { INTER_FONTS } from '../pdf/pdfFonts';
import type { Server } from '../serverContext';

const MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

/** Public pages load their typeface from this server, so that no third party sees their visitors. */
export function registerFontRoute(server: Server): void {
  server.get(
    '/fonts/:weight',
    {
      config: { isPublic: true },
      schema: {
        summary: "Get one weight of the public pages' typeface",
        params: z.object({ weight: z.enum(['regular', 'semibold']) }),
        produces: ['font/ttf'],
      },
    },
    (request, reply) =>
      reply
        .header('cache-control', `public, max-age=${MAX_AGE_SECONDS}`)
        .type('font/ttf')
        .send(INTER_FONTS[request.params.weight].bytes),
  );
}
