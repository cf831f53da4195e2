import { z } from 'zod';

import { DEFAULT_ALLOWANCE_BYTES, GIGABYTE } from './document-pages/storageAllowance';

const gigabytesSchema = z.coerce
  .number('must be a number')
  .int('must be an integer')
  .min(1, 'must be at least 1');
const requiredTextSchema = z.string('is required').min(1, 'is required');

const environmentSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: requiredTextSchema
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }))
    .transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: requiredTextSchema.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredTextSchema,
  STORAGE_DIRECTORY: requiredTextSchema,
  /** The storage allowance of each plan. */
  FREE_STORAGE_GB: gigabytesSchema.default(DEFAULT_ALLOWANCE_BYTES.free / GIGABYTE),
  PLUS_STORAGE_GB: gigabytesSchema.default(DEFAULT_ALLOWANCE_BYTES.plus / GIGABYTE),
  HOST: requiredTextSchema.default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  /** `true`, `false`, or the comma-separated addresses of the proxies. */
  TRUST_PROXY: z
    .union([z.stringbool({ truthy: ['true'], falsy: ['false', ''] }), z.string()])
    .default('loopback'),
});

type Config = z.infer<typeof environmentSchema>;

/** Throws one error that names every missing or malformed variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid environment: ${messages.join('; ')}`);
}
