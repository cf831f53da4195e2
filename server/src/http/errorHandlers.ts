import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@gable/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Server } from '../serverContext';

function toDomainError(error: FastifyError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new DomainError(
      'payload_too_large',
      `request body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (status < 500) return new DomainError('invalid_input', error.message);

  request.log.error({ err: error }, 'request failed');
  return new DomainError('internal_error', `request ${request.id} failed`);
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const domainError = toDomainError(error, request);
  void reply
    .status(HTTP_STATUS_BY_ERROR_CODE[domainError.code])
    .type('application/json')
    .send(domainError.toBody());
}

export function registerErrorHandlers(server: Server): void {
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler((request) => {
    throw new DomainError('not_found', `no ${request.method} route matches the path`);
  });
}
