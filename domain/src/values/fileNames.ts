import { truncateText } from './text';

/** At three bytes a character, this leaves room for a suffix within a file system's 255 bytes. */
const MAX_BASE_NAME_LENGTH = 72;

/** Converts a user's text to a file name, without extension, that is valid on every system. */
export function toFileBaseName(text: string): string {
  const baseName = text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cf}\s"#%*/:<>?[\\\]^`{|}]+/gu, ' ')
    .replace(/^[. ]+/, '')
    // Windows reserves its device names, with any extension.
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?= ?(\.|$))/i, '$1_');
  return truncateText(baseName, MAX_BASE_NAME_LENGTH).trim() || 'Untitled';
}
