import { buildStoredFileName } from '@gable/domain';

import type { DocumentFile } from '../api/documentFilesApi';
import type { FilePath } from '../device/fileStore';

/** Holds every file of an account that the server can send again. */
export function getCacheDirectory(userId: string): FilePath {
  return `cache/accounts/${userId}`;
}

export function getTemporaryDirectory(userId: string): FilePath {
  return `${getCacheDirectory(userId)}/temporary`;
}

/** Holds one directory for each home. */
export function getPageCacheDirectory(userId: string): FilePath {
  return `${getCacheDirectory(userId)}/homes`;
}

export function getCachedPath(userId: string, { homeId, key, variant }: DocumentFile): FilePath {
  return `${getPageCacheDirectory(userId)}/${homeId}/${buildStoredFileName(key, variant)}`;
}

/** Holds the only copy of each queued file. */
export function getUploadDirectory(userId: string): FilePath {
  return `documents/uploads/${userId}`;
}

export function getUploadPath(userId: string, { key, variant }: DocumentFile): FilePath {
  return `${getUploadDirectory(userId)}/${buildStoredFileName(key, variant)}`;
}
