import {
  type CalendarDate,
  getCurrency,
  joinParts,
  reportQuerySchema,
  taxYearQuerySchema,
  toCalendarDate,
} from '@gable/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { COST_BASIS_REPORT } from './costBasisReport';
import { INVENTORY_REPORT } from './inventoryReport';
import { ReportWriter } from './layout/ReportWriter';
import type { Report } from './reportContext';
import { createReportImages } from './reportImages';
import { SERVICE_HISTORY_REPORT } from './serviceHistoryReport';
import { createTaxYearReport } from './taxYearReport';
import { readHomeSnapshot } from '../homes/homeSnapshot';
import { idParamsSchema } from '../http/schemas';
import { sendPdf } from '../pdf/sendPdf';
import type { Server, ServerContext } from '../serverContext';

type ReportRequest = Pick<FastifyRequest, 'session' | 'log'> & {
  params: { id: string };
  query: { today?: CalendarDate };
};

export function registerReportRoutes(server: Server, { db, pageStorage }: ServerContext): void {
  async function sendReport(
    report: Report,
    request: ReportRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const caller = { homeId: request.params.id, userId: request.session.userId };
    const { home, records } = await readHomeSnapshot(db, caller, report.tableNames);
    const { today = toCalendarDate(new Date()) } = request.query;
    const { title, fileName } = report;
    const images = createReportImages(pageStorage, home.id, request.log);
    const currency = getCurrency(home.country);

    return sendPdf(reply, { title: joinParts([title, home.name]), fileName }, async (output) => {
      const writer = new ReportWriter(output, { title, home, today });
      await writer.drawTitle();
      await report.drawContent({ writer, home, records, images, currency, today });
    });
  }

  const schema = {
    params: idParamsSchema,
    querystring: reportQuerySchema,
    produces: ['application/pdf'],
  };

  server.get(
    '/homes/:id/reports/tax-year',
    {
      schema: {
        ...schema,
        summary: "Get a year's expenses and receipts as a PDF",
        querystring: taxYearQuerySchema,
      },
    },
    (request, reply) => sendReport(createTaxYearReport(request.query.year), request, reply),
  );
  server.get(
    '/homes/:id/reports/cost-basis',
    { schema: { ...schema, summary: 'Get the purchase and the improvements as a PDF' } },
    (request, reply) => sendReport(COST_BASIS_REPORT, request, reply),
  );
  server.get(
    '/homes/:id/reports/inventory',
    { schema: { ...schema, summary: 'Get the items by location as a PDF' } },
    (request, reply) => sendReport(INVENTORY_REPORT, request, reply),
  );
  server.get(
    '/homes/:id/reports/service-history',
    { schema: { ...schema, summary: 'Get the systems, warranties and service history as a PDF' } },
    (request, reply) => sendReport(SERVICE_HISTORY_REPORT, request, reply),
  );
}
