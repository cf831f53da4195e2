import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildStoredFileName, type FileVariant } from '@gable/domain';

const FILE_VARIANTS: FileVariant[] = ['page', 'thumbnail', 'pdf'];
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

export interface NewFile {
  key: string;
  variant: FileVariant;
  bytes: Uint8Array;
}

export interface StagedFile extends NewFile {
  stagingPath: string;
}

/** Makes the creation and renaming of the directory's entries durable. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Resolves to null when the operation's path does not exist. */
async function catchMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}

/**
 * Pages, thumbnails and PDFs, as `homes/<home id>/<key>.<extension>`. A file is written in
 * `staging/` and then renamed, so a home's directory never holds a partial one.
 */
export class PageStorage {
  private readonly homesDirectory: string;
  private readonly stagingDirectory: string;

  constructor(storageDirectory: string) {
    this.homesDirectory = path.resolve(storageDirectory, 'homes');
    this.stagingDirectory = path.resolve(storageDirectory, 'staging');
  }

  async createDirectories(): Promise<void> {
    await mkdir(this.homesDirectory, DIRECTORY_OPTIONS);
    await mkdir(this.stagingDirectory, DIRECTORY_OPTIONS);
  }

  getFilePath(homeId: string, key: string, variant: FileVariant): string {
    return path.join(this.getHomeDirectory(homeId), buildStoredFileName(key, variant));
  }

  openFile(homeId: string, key: string, variant: FileVariant): Promise<FileHandle | null> {
    return catchMissingPath(open(this.getFilePath(homeId, key, variant)));
  }

  /** Flushes `files` to disk for `handleFiles`, then deletes those that it did not publish. */
  async stageFiles<Result>(
    files: NewFile[],
    handleFiles: (stagedFiles: StagedFile[]) => Promise<Result>,
  ): Promise<Result> {
    const stagedFiles = files.map((file) => ({
      ...file,
      stagingPath: path.join(this.stagingDirectory, `${Date.now()}-${randomUUID()}`),
    }));
    try {
      for (const { stagingPath, bytes } of stagedFiles) {
        await writeFile(stagingPath, bytes, { flush: true, mode: 0o600 });
      }
      return await handleFiles(stagedFiles);
    } finally {
      await Promise.all(stagedFiles.map((file) => rm(file.stagingPath, { force: true })));
    }
  }

  /** The caller holds the home's row lock, so the home is not deleted meanwhile. */
  async publishFiles(homeId: string, stagedFiles: StagedFile[]): Promise<void> {
    const homeDirectory = this.getHomeDirectory(homeId);
    const createdPath = await mkdir(homeDirectory, DIRECTORY_OPTIONS);
    if (createdPath) await syncDirectory(this.homesDirectory);
    for (const { stagingPath, key, variant } of stagedFiles) {
      await rename(stagingPath, this.getFilePath(homeId, key, variant));
    }
    await syncDirectory(homeDirectory);
  }

  async deleteFiles(homeId: string, keys: string[]): Promise<void> {
    for (const key of keys) {
      await Promise.all(
        FILE_VARIANTS.map((variant) => rm(this.getFilePath(homeId, key, variant), { force: true })),
      );
    }
  }

  deleteHomeDirectory(homeId: string): Promise<void> {
    return rm(this.getHomeDirectory(homeId), { recursive: true, force: true });
  }

  /** Deletes what a crashed process left. A staged file's name starts with its creation time. */
  async deleteStagedFiles(createdBeforeMs: number): Promise<void> {
    for (const name of await readdir(this.stagingDirectory)) {
      if (Number.parseInt(name, 10) < createdBeforeMs) {
        await rm(path.join(this.stagingDirectory, name), { force: true });
      }
    }
  }

  private getHomeDirectory(homeId: string): string {
    return path.join(this.homesDirectory, homeId);
  }
}
