import { afterEach, expect, it, vi } from 'vitest';

import { createHttpTransport } from './httpTransport';
import { StorageWriteError } from '../storage/keyValueStorage';

afterEach(() => {
  vi.unstubAllGlobals();
});

function downloadResponse(response, onChunk = () => {}) {
  vi.stubGlobal('fetch', async () => response);
  const transport = createHttpTransport('https://gable.test');
  return transport.sendRequest({ method: 'GET', path: '/pages/key', onChunk });
}

it('rejects a download that ends before its content-length', async () => {
  const response = new Response('12345', { headers: { 'content-length': '6' } });

  await expect(downloadResponse(response)).rejects.toMatchObject({ name: 'NetworkError' });
});

it('returns the error body of a refused download without passing it to onChunk', async () => {
  const onChunk = vi.fn();

  const { body } = await downloadResponse(
    Response.json({ code: 'not_found' }, { status: 404 }),
    onChunk,
  );

  expect(body).toEqual({ code: 'not_found' });
  expect(onChunk).not.toHaveBeenCalled();
});

it('reports full storage during a download as a StorageWriteError', async () => {
  const refuseChunk = () => {
    throw new StorageWriteError('page.jpg', 'storage is full');
  };

  await expect(downloadResponse(new Response('12345'), refuseChunk)).rejects.toBeInstanceOf(
    StorageWriteError,
  );
});
