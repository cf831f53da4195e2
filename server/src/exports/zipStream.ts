import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
}

/** Most bytes are JPEG and do not compress, but some readers refuse a streamed entry at level 0. */
const COMPRESSION_LEVEL = 1;

/**
 * Streams a ZIP with backpressure. The next entry is requested only when the previous one
 * has been read, and none once the returned stream is destroyed.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const controller = new AbortController();
  output.once('close', () => controller.abort());

  function failOutput(cause: unknown): void {
    output.destroy(new Error('cannot write the ZIP archive', { cause }));
  }

  async function addEntries(): Promise<void> {
    for await (const { path, content } of entries) {
      zipFile.addReadStream(content, path, { compressionLevel: COMPRESSION_LEVEL });
      await finished(addAbortSignal(controller.signal, content));
    }
    zipFile.end();
  }

  zipFile.on('error', failOutput);
  addEntries().catch(failOutput);
  return output;
}
