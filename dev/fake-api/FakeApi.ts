import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@gable/domain';
import {
  type ApiRequest,
  type TransportResponse,
  type ApiTransport,
  NetworkError,
} from '@gable/mobile/src/services/api/apiTransport';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { AUTH_ROUTES } from './authRoutes';
import { DOCUMENT_FILE_ROUTES } from './documentFileRoutes';
import { FakeState } from './fakeState';
import { HOME_ROUTES } from './homeRoutes';
import { LABEL_ROUTES } from './labelRoutes';
import { MEMBER_ROUTES } from './memberRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { SHARE_ROUTES } from './shareRoutes';

const ROUTES = [
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...MEMBER_ROUTES,
  ...HOME_ROUTES,
  ...LABEL_ROUTES,
  ...SHARE_ROUTES,
  ...DOCUMENT_FILE_ROUTES,
  ...REPORT_ROUTES,
];

function assertNotAborted(request: ApiRequest): void {
  if (request.signal?.aborted) throw new NetworkError(request, 'aborted');
}

/** The routes that the app calls, in memory. The contract tests hold it to the real server. */
export class FakeApi implements ApiTransport {
  readonly baseUrl = 'https://gable.test';
  readonly state = new FakeState();

  async sendRequest(request: ApiRequest): Promise<TransportResponse> {
    assertNotAborted(request);
    try {
      const response = await this.routeRequest(request);
      assertNotAborted(request);
      if (!request.onChunk || !Buffer.isBuffer(response.body)) return response;
      request.onChunk(response.body, response.body.length);
      return { status: response.status, body: undefined };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { status: HTTP_STATUS_BY_ERROR_CODE[error.code], body: error.toBody() };
    }
  }

  private routeRequest(request: ApiRequest): TransportResponse | Promise<TransportResponse> {
    for (const { method, path, handleRequest } of ROUTES) {
      const match = new RegExp(`^${path.replace(':id', '([^/]+)')}$`).exec(request.path);
      if (match && method === request.method) {
        return handleRequest(this.state, request, match[1] ?? '');
      }
    }
    throw new Error(`FakeApi has no route for ${request.method} ${request.path}`);
  }
}
