import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DomainError } from '@gable/domain';

interface FileRow {
  documentId: string;
  isFromPdf: boolean;
}

/** Keys are unique, so the fakes of one test file share a directory. */
let storageDirectory: string | undefined;

function getFilePath(key: string): string {
  storageDirectory ??= mkdtempSync(path.join(tmpdir(), 'gable-fake-api-'));
  return path.join(storageDirectory, key);
}

/** Call after a test file's last test. */
export function removeFakeApiFiles(): void {
  if (storageDirectory) rmSync(storageDirectory, { recursive: true });
  storageDirectory = undefined;
}

/** The fake API's pages and PDFs, in a temporary directory. */
export class FakeFileStorage {
  /** Refuses uploads as the server does when the owner's allowance is used up. */
  isAllowanceExceeded = false;
  readonly rowByKey = new Map<string, FileRow>();

  writeFile(key: string, row: FileRow, bytes: Uint8Array): void {
    if (this.isAllowanceExceeded) {
      throw new DomainError('storage_allowance_exceeded', "upload exceeds the owner's allowance");
    }
    writeFileSync(getFilePath(key), bytes);
    this.rowByKey.set(key, row);
  }

  readFile(key: string): Buffer {
    return readFileSync(getFilePath(key));
  }
}
