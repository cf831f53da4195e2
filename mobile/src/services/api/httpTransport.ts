import {
  type ApiRequest,
  type ApiResponse,
  type ApiTransport,
  NetworkError,
  REQUEST_TIMEOUT_MS,
} from './apiTransport';

function buildRequestInit({ method, body, token, headers: extraHeaders }: ApiRequest): RequestInit {
  const headers: Record<string, string> = { accept: 'application/json', ...extraHeaders };
  if (token) headers.authorization = `Bearer ${token}`;
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

export function createHttpTransport(baseUrl: string): ApiTransport {
  async function sendRequest(request: ApiRequest): Promise<ApiResponse> {
    if (request.signal?.aborted) throw new NetworkError(request, 'aborted');

    // Neither iOS nor Android times a request out by itself.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, request.timeoutMs ?? REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    const query = request.query ? `?${new URLSearchParams(request.query).toString()}` : '';
    try {
      const response = await fetch(baseUrl + request.path + query, {
        ...buildRequestInit(request),
        signal: controller.signal,
      });
      const text = await response.text();
      const isJson = response.headers.get('content-type')?.startsWith('application/json');
      return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
    } catch (cause) {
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
