import { createValidationError, idSchema } from '@gable/domain';
import { z } from 'zod';

import type { Server } from '../serverContext';

export const idParamsSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.undefined();

/** Requests are parsed by their zod schemas, and responses hold only what theirs list. */
export function registerSchemaCompilers(server: Server): void {
  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: createValidationError(result.error) };
  });
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // The type provider's serializer calls `encode`, which a compiled schema does not speed up.
    const compiledSchema = z.compile(schema);
    return (body: unknown) => JSON.stringify(compiledSchema.parse(body));
  });
}
