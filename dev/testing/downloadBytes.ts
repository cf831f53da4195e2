import type { ApiClient } from '@gable/mobile/src/services/api/ApiClient';

/** The body of a successful GET. Throws an ApiError for any other status. */
export async function downloadBytes(
  api: ApiClient,
  path: string,
  query?: Record<string, string>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await api.sendRequest({ method: 'GET', path, query, onChunk: (chunk) => chunks.push(chunk) });
  return Buffer.concat(chunks);
}
