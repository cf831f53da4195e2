import { type ErrorBody, errorBodySchema, type ErrorCode } from '@gable/domain';
import type { z } from 'zod';

import type { ApiRequest, ApiTransport } from './apiTransport';

/** The server, or a proxy in front of it, answered with an error status. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string> | undefined;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

interface Authorization {
  token: string;
  onUnauthorized: () => void;
}

/** Sends requests as one signed-in account, or anonymously, and turns error statuses into ApiErrors. */
export class ApiClient {
  constructor(
    private readonly transport: ApiTransport,
    private readonly authorization?: Authorization,
  ) {}

  async fetchJson<Body>(schema: z.ZodType<Body>, request: ApiRequest): Promise<Body> {
    return schema.parse(await this.sendRequest(request));
  }

  async sendRequest(request: ApiRequest): Promise<unknown> {
    const { status, body } = await this.transport.sendRequest({
      ...request,
      token: this.authorization?.token,
    });
    if (status < 300) return body;

    const errorBody = errorBodySchema.safeParse(body).data ?? {
      code: status === 413 ? 'payload_too_large' : 'internal_error',
      message: `${request.method} ${request.path} returned status ${status}`,
    };
    if (errorBody.code === 'unauthorized') this.authorization?.onUnauthorized();
    throw new ApiError(status, errorBody);
  }
}
