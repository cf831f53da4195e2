import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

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
function serializeRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

/** @fastify/compress logs a client's disconnection as an error. "request aborted" covers it. */
function isDisconnectionError(value: unknown): boolean {
  return value instanceof Error && value.message === 'premature close';
}

export function buildLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: { req: serializeRequest, err: serializeError },
    hooks: {
      logMethod(args, method) {
        if (!isDisconnectionError(args[0])) method.apply(this, args);
      },
    },
  };
}

/** Logs one line for each request, where Fastify's default is one at each end. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest, reply: FastifyReply): void {
    // A closed socket no longer has an address.
    const serializedRequest = serializeRequest(request);
    // Unlike `requestCompleted`, this event also follows a request that the client aborted.
    reply.raw.once('close', () => {
      const message = reply.raw.writableFinished ? 'request completed' : 'request aborted';
      request.log.info(
        { request: serializedRequest, res: reply, responseTime: reply.elapsedTime },
        message,
      );
    });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (error) super.requestCompleted(error, request, reply);
  }
}
