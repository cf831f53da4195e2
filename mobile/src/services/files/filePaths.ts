import type { FilePath } from '../device/fileStore';

/** Holds every file of an account that the server can send again. */
export function getCacheDirectory(userId: string): FilePath {
  return `cache/accounts/${userId}`;
}

export function getTemporaryDirectory(userId: string): FilePath {
  return `${getCacheDirectory(userId)}/temporary`;
}
