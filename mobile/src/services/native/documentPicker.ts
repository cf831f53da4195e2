import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker, PickedFile, PickedFileType } from '../device/documentPicker';

const MIME_TYPES: Record<PickedFileType, string> = {
  pdf: 'application/pdf',
  // Android providers report a CSV file under many types, application/octet-stream included.
  csv: '*/*',
};

function buildPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    uri,
    // The asset's own size is null when an Android provider does not report one.
    byteCount: file.size,
    readBytes: () => file.bytes(),
    deleteCopy: () => {
      if (file.exists) file.delete();
    },
  };
}

export function createNativeDocumentPicker(): DocumentPicker {
  let isOpen = false;
  return {
    pickFile: async (type) => {
      // Both platforms reject a call that overlaps another, as after a double tap.
      if (isOpen) return null;
      isOpen = true;
      try {
        const { assets } = await getDocumentAsync({ type: MIME_TYPES[type] });
        return assets?.[0] ? buildPickedFile(assets[0]) : null;
      } finally {
        isOpen = false;
      }
    },
  };
}
