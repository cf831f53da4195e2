import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedMimeType, Sharing } from '../device/sharing';

/** iOS identifies a file's type by its Uniform Type Identifier. */
const UTI_BY_MIME_TYPE: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'text/csv': 'public.comma-separated-values-text',
};

export function createNativeSharing(): Sharing {
  let isSheetOpen = false;

  /** Android rejects a call that overlaps another, as a double tap does. */
  async function openSheetOnce(openSheet: () => Promise<unknown>): Promise<void> {
    if (isSheetOpen) return;
    isSheetOpen = true;
    try {
      await openSheet();
    } finally {
      isSheetOpen = false;
    }
  }

  return {
    shareFile: ({ uri, name }, mimeType) =>
      openSheetOnce(() =>
        shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: name }),
      ),
    // expo-sharing takes local files only, and Android ignores the `url` option.
    shareLink: (url) => openSheetOnce(() => Share.share({ message: url })),
  };
}
