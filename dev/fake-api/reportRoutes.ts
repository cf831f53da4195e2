import { parseInput, REPORT_NAMES, reportQuerySchema, taxYearQuerySchema } from '@gable/domain';

import type { FakeRoute } from './fakeState';

/** The app never opens these files, so each holds only its format's signature. */
export const REPORT_ROUTES: FakeRoute[] = [
  ...REPORT_NAMES.map((name): FakeRoute => ({
    method: 'GET',
    path: `/homes/:id/reports/${name}`,
    handleRequest: (state, request, homeId) => {
      state.requireHome(request, homeId);
      parseInput(name === 'tax-year' ? taxYearQuerySchema : reportQuerySchema, request.query ?? {});
      return { status: 200, body: Buffer.from('%PDF-') };
    },
  })),
  {
    method: 'GET',
    path: '/homes/:id/export',
    handleRequest: (state, request, homeId) => {
      state.requireHome(request, homeId);
      return { status: 200, body: Buffer.from('PK\x03\x04') };
    },
  },
];
