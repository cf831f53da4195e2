import type {
  DocumentPicker,
  PickedFile,
} from '@gable/mobile/src/services/device/documentPicker';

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
  pickFile: (type) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = type === 'pdf' ? 'application/pdf' : '';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () =>
        resolve(input.files?.[0] ? buildPickedFile(input.files[0]) : null),
      );
      input.click();
    }),
};
