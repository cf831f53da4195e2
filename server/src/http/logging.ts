import type { FastifyServerOptions } from 'fastify';

import { removeQueryParameters } from '../db/database';

export interface LogOptions {
  level: 'info' | 'warn' | 'error' | 'silent';
  /** Receives each JSON line. The default is standard output. */
  stream?: { write: (line: string) => void };
}

/** Omits the other properties, because a query error's `detail` holds the failing row. */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  const source = removeQueryParameters(error);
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
