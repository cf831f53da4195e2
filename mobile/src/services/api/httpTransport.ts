import {
  type ApiRequest,
  type TransportResponse,
  type ApiTransport,
  NetworkError,
  REQUEST_TIMEOUT_MS,
} from './apiTransport';
import { waitForAbort } from '../../utils/async';
import { StorageWriteError } from '../storage/keyValueStorage';

function buildRequestInit(request: ApiRequest): RequestInit {
  const { method, body, file, token } = request;
  const headers: Record<string, string> = { accept: 'application/json', ...request.headers };
  if (token) headers.authorization = `Bearer ${token}`;
  if (file) {
    const formData = new FormData();
    formData.append('file', file);
    return { method, headers, body: formData };
  }
  if (body === undefined) return { method, headers };
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

async function readChunks(
  response: Response,
  onChunk: NonNullable<ApiRequest['onChunk']>,
): Promise<void> {
  if (!response.body) return;
  const { headers } = response;
  // The length of a compressed body says nothing about the decoded bytes.
  const totalByteCount = headers.has('content-encoding')
    ? null
    : Number(headers.get('content-length')) || null;
  let byteCount = 0;
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    onChunk(chunk.value, totalByteCount);
  }
  // On Android a dropped connection can end the body without an error.
  if (totalByteCount !== null && byteCount !== totalByteCount) {
    throw new Error(`response body ended after ${byteCount} of ${totalByteCount} bytes`);
  }
}

export function createHttpTransport(baseUrl: string): ApiTransport {
  async function sendRequest(request: ApiRequest): Promise<TransportResponse> {
    if (request.signal?.aborted) throw new NetworkError(request, 'aborted');

    // Neither iOS nor Android times a request out by itself.
    const { onChunk, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    request.signal?.addEventListener('abort', abortRequest);
    const query = request.query ? `?${new URLSearchParams(request.query).toString()}` : '';
    try {
      const response = await fetch(baseUrl + request.path + query, {
        ...buildRequestInit(request),
        signal: controller.signal,
      });
      if (onChunk && response.ok) {
        await readChunks(response, (chunk, totalByteCount) => {
          clearTimeout(timer);
          timer = setTimeout(abortRequest, timeoutMs);
          onChunk(chunk, totalByteCount);
        });
        return { status: response.status, body: undefined };
      }
      // On Android, `text()` never settles when the abort lands just after the body has arrived.
      const text = await Promise.race([response.text(), waitForAbort(controller.signal)]);
      if (text === undefined) throw new Error('request was aborted while its body was read');
      const isJson = response.headers.get('content-type')?.startsWith('application/json');
      return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
    } catch (cause) {
      if (cause instanceof StorageWriteError) {
        abortRequest();
        throw cause;
      }
      // expo/fetch throws the same error class for an abort and for a network failure.
      if (request.signal?.aborted) throw new NetworkError(request, 'aborted', { cause });
      throw new NetworkError(request, controller.signal.aborted ? 'timeout' : 'unreachable', {
        cause,
      });
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { baseUrl, sendRequest };
}
