/**
 * A path relative to one of the app's two directories, because their absolute paths change between
 * iOS updates. The system may empty `cache` when storage runs low, and never `documents`.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface LocalFile {
  /** Valid until the app quits. Persist the FilePath instead. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface FileWriter {
  writeChunk: (chunk: Uint8Array) => void;
  closeWriter: () => Promise<void>;
}

/**
 * The app's private files. A write creates the missing directories, replaces an existing file, and
 * fails with a StorageWriteError.
 */
export interface FileStore {
  findFile: (path: FilePath) => Promise<LocalFile | null>;
  /** The names in a directory. A missing directory is empty. */
  listDirectory: (path: FilePath) => Promise<string[]>;
  /** The file in the form that an upload takes. */
  openFile: (path: FilePath) => Promise<Blob>;
  createWriter: (path: FilePath) => FileWriter;
  /** `sourceUri` may be outside the store, such as the result of a picker. */
  copyFile: (sourceUri: string, path: FilePath) => Promise<LocalFile>;
  moveFile: (sourcePath: FilePath, path: FilePath) => Promise<LocalFile>;
  /** Does nothing when the file is missing. */
  deleteFile: (path: FilePath) => Promise<void>;
  /** Deletes the content too. Does nothing when the directory is missing. */
  deleteDirectory: (path: FilePath) => Promise<void>;
}
