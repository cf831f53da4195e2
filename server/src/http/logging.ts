import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: 'info' | 'warn' | 'error' | 'silent';
  /** Receives each JSON line. The default is standard output. */
  stream?: { write: (line: string) => void };
}

/** A query error's message holds its parameters, and its `detail` holds the failing row. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  const source =
    error instanceof DrizzleQueryError ? (error.cause ?? new Error(error.query)) : error;
  return { type: source.name, message: source.message, stack: source.stack ?? '' };
}

/** Logs the route's pattern in place of the URL, whose path or query can hold a token. */
export function buildLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      err: serializeError,
    },
  };
}
