import type { LocalFile } from './fileStore';

export type SharedMimeType = 'application/pdf' | 'application/zip' | 'image/jpeg' | 'text/csv';

/**
 * The system's share sheet. Both functions also resolve when the user cancels, and do nothing while
 * a sheet is open, so a caller cannot claim that anything was delivered.
 */
export interface Sharing {
  shareFile: (file: LocalFile, mimeType: SharedMimeType) => Promise<void>;
  shareLink: (url: string) => Promise<void>;
}
