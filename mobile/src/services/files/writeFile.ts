import type { FilePath, FileStore, FileWriter, LocalFile } from '../device/fileStore';

export function getPartialPath(path: FilePath): FilePath {
  return `${path}.partial`;
}

/** The file appears at `path` only when `writeContent` has succeeded, so it is never partial. */
export async function writeFileAtomically(
  fileStore: FileStore,
  path: FilePath,
  writeContent: (writeChunk: FileWriter['writeChunk']) => unknown,
): Promise<LocalFile> {
  const partialPath = getPartialPath(path);
  const writer = fileStore.createWriter(partialPath);
  try {
    try {
      await writeContent(writer.writeChunk);
    } finally {
      await writer.closeWriter();
    }
    return await fileStore.moveFile(partialPath, path);
  } catch (error) {
    await fileStore.deleteFile(partialPath);
    throw error;
  }
}
