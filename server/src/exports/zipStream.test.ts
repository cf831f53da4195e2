import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, it, vi } from 'vitest';

import { createZipStream } from './zipStream';

function* generateRandomChunks() {
  for (;;) yield randomBytes(64 * 1024);
}

it('closes the open file and requests no other when the stream is destroyed', async () => {
  const contents = [];
  async function* generateEntries() {
    for (const path of ['first', 'second']) {
      contents.push(Readable.from(generateRandomChunks()));
      yield { path, content: contents.at(-1) };
    }
  }
  const zipStream = createZipStream(generateEntries());
  await once(zipStream, 'readable');

  zipStream.destroy();

  await vi.waitFor(() => expect(contents.map((content) => content.closed)).toEqual([true]));
});

it('fails when a file cannot be read', async () => {
  async function* generateEntries() {
    const content = new Readable({ read: () => content.destroy(new Error('read failed')) });
    yield { path: 'damaged', content };
  }

  await expect(buffer(createZipStream(generateEntries()))).rejects.toThrow('cannot write');
});
