import { z } from 'zod';

import { nameSchema, timestampSchema } from './fields';
import { ODOMETER_UNITS } from './home';
import { projectSchema } from './project';
import { serviceEventSchema } from './serviceEvent';

export const shareLinkSchema = z.object({
  url: z.url(),
  token: z.string(),
  expiresAt: timestampSchema,
});

/** The allow-list of what a share link shows to somebody with no account. */
export const sharedProjectSchema = z.object({
  project: projectSchema.pick({
    title: true,
    scope: true,
    estimateCents: true,
    scheduledDate: true,
    status: true,
  }),
  items: z.array(
    z.object({
      name: nameSchema,
      serviceEvents: z.array(
        serviceEventSchema.pick({ date: true, description: true, odometer: true }),
      ),
    }),
  ),
  /** The units of `estimateCents` and `odometer`. */
  currency: z.enum(['USD', 'CAD']),
  odometerUnit: z.enum(ODOMETER_UNITS),
});

export type ShareLink = z.infer<typeof shareLinkSchema>;
export type SharedProject = z.infer<typeof sharedProjectSchema>;
