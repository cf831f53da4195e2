import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileStore, FileWriter, LocalFile } from '../device/fileStore';
import { StorageWriteError } from '../storage/keyValueStorage';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}

function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

function getDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

function toLocalFile(file: File): LocalFile {
  return { uri: file.uri, name: file.name, byteCount: file.size };
}

/** expo-file-system is mostly synchronous. This turns its exceptions into rejections. */
function runAsync<Result>(runOperation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(runOperation()));
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function runWrite<Result>(path: FilePath, writeData: () => Result): Result {
  try {
    return writeData();
  } catch (cause) {
    throw new StorageWriteError(path, cause);
  }
}

function createWriter(path: FilePath): FileWriter {
  const handle = runWrite(path, () => {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file.open();
  });
  return {
    writeChunk: (chunk) => runWrite(path, () => handle.writeBytes(chunk)),
    closeWriter: () => runAsync(() => handle.close()),
  };
}

async function transferFile(
  source: File,
  path: FilePath,
  method: 'copy' | 'move',
): Promise<LocalFile> {
  try {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source[method](destination, { overwrite: true });
    return toLocalFile(destination);
  } catch (cause) {
    throw new StorageWriteError(path, cause);
  }
}

export const nativeFileStore: FileStore = {
  findFile: (path) =>
    runAsync(() => {
      const file = getFile(path);
      return file.exists ? toLocalFile(file) : null;
    }),
  listDirectory: (path) =>
    runAsync(() => {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),
  openFile: (path) => runAsync(() => getFile(path)),
  createWriter,
  copyFile: async (sourceUri, path) => transferFile(new File(sourceUri), path, 'copy'),
  moveFile: async (sourcePath, path) => transferFile(getFile(sourcePath), path, 'move'),
  deleteFile: (path) => runAsync(() => deleteIfExists(getFile(path))),
  deleteDirectory: (path) => runAsync(() => deleteIfExists(getDirectory(path))),
};
