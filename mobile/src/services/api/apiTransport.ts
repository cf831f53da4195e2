export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as the multipart field `file`, in place of `body`. */
  file?: Blob;
  /** Receives a successful response's body as it arrives. Each chunk restarts the timeout. */
  onChunk?: (chunk: Uint8Array, totalByteCount: number | null) => void;
  headers?: Record<string, string>;
  token?: string | null;
  /** Covers reading the response too. The default is REQUEST_TIMEOUT_MS. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface TransportResponse {
  status: number;
  /** Undefined unless the response is JSON. */
  body: unknown;
}

/** The connection to the server. */
export interface ApiTransport {
  baseUrl: string;
  /** Resolves for any HTTP status. Rejects with a NetworkError when no response arrives. */
  sendRequest: (request: ApiRequest) => Promise<TransportResponse>;
}

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  constructor(
    request: Pick<ApiRequest, 'method' | 'path'>,
    readonly reason: 'unreachable' | 'timeout' | 'aborted',
    options?: ErrorOptions,
  ) {
    super(`${request.method} ${request.path} got no response: ${reason}`, options);
    this.name = 'NetworkError';
  }
}

/** A weak mobile connection, on which a large body needs longer than the usual timeout. */
const SLOW_UPLOAD_BYTES_PER_MS = 20;

export function computeUploadTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.round(byteCount / SLOW_UPLOAD_BYTES_PER_MS);
}
