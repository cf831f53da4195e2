import { z } from 'zod';

import { calendarDateSchema } from './fields';

export const REPORT_NAMES = ['tax-year', 'cost-basis', 'inventory', 'service-history'] as const;

export type ReportName = (typeof REPORT_NAMES)[number];

export const REPORT_TITLES: Record<ReportName, string> = {
  'tax-year': 'Tax year',
  'cost-basis': 'Cost basis',
  inventory: 'Inventory',
  'service-history': 'Service history',
};

export const reportQuerySchema = z.object({
  /** The phone's local date, which the report is dated with. The default is the server's. */
  today: calendarDateSchema.optional(),
});

const YEAR_MESSAGE = 'Enter a year, like 2025.';

export const taxYearQuerySchema = reportQuerySchema.extend({
  year: z.coerce
    .number(YEAR_MESSAGE)
    .int(YEAR_MESSAGE)
    .min(1000, YEAR_MESSAGE)
    .max(9999, YEAR_MESSAGE),
});
