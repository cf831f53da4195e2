import type { DocumentPicker, PickedFile } from '@gable/mobile/src/services/device/documentPicker';

import { chooseFiles } from './chooseFiles';

function buildPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    uri,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: () => URL.revokeObjectURL(uri),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickFile: async (type) => {
    const [file] = await chooseFiles(type === 'pdf' ? 'application/pdf' : '');
    return file ? buildPickedFile(file) : null;
  },
};
