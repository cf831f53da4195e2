import type {
  FilePath,
  FileStore,
  FileWriter,
  LocalFile,
} from '@gable/mobile/src/services/device/fileStore';

/** A FileStore on any map from paths to Blobs. */
export abstract class BlobFileStore implements FileStore {
  abstract listPaths(): Promise<string[]>;
  abstract deleteFile(path: string): Promise<void>;
  abstract readUri(uri: string): Promise<Blob>;
  protected abstract readBlob(path: FilePath): Promise<Blob | undefined>;
  protected abstract writeBlob(path: FilePath, blob: Blob): Promise<void>;
  protected abstract createUri(path: FilePath, blob: Blob): string;

  async findFile(path: FilePath): Promise<LocalFile | null> {
    const blob = await this.readBlob(path);
    return blob ? this.toLocalFile(path, blob) : null;
  }

  async listDirectory(path: FilePath): Promise<string[]> {
    const names = (await this.listPathsUnder(path)).map((filePath) =>
      filePath.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async openFile(path: FilePath): Promise<Blob> {
    const blob = await this.readBlob(path);
    if (!blob) throw new Error(`file ${path} does not exist`);
    return blob;
  }

  createWriter(path: FilePath): FileWriter {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      writeChunk: (chunk) => chunks.push(new Uint8Array(chunk)),
      closeWriter: () => this.writeBlob(path, new Blob(chunks)),
    };
  }

  async copyFile(sourceUri: string, path: FilePath): Promise<LocalFile> {
    const blob = await this.readUri(sourceUri);
    await this.writeBlob(path, blob);
    return this.toLocalFile(path, blob);
  }

  async moveFile(sourcePath: FilePath, path: FilePath): Promise<LocalFile> {
    const blob = await this.openFile(sourcePath);
    await this.writeBlob(path, blob);
    await this.deleteFile(sourcePath);
    return this.toLocalFile(path, blob);
  }

  async deleteDirectory(path: FilePath): Promise<void> {
    for (const filePath of await this.listPathsUnder(path)) await this.deleteFile(filePath);
  }

  private async listPathsUnder(directory: FilePath): Promise<string[]> {
    return (await this.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  private toLocalFile(path: FilePath, blob: Blob): LocalFile {
    return {
      uri: this.createUri(path, blob),
      name: path.replace(/.*\//, ''),
      byteCount: blob.size,
    };
  }
}
