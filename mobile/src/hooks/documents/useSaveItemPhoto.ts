import { buildCreateEdit, buildOcrText, type Item } from '@gable/domain';

import type { ScannedPage } from '../../services/scan/scannedPages';
import { useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useSaveEdits } from '../core/useRecordActions';
import { useDocumentFileActions } from '../document-files/useDocumentFileActions';

/** Returns the function that saves a photo of `item`, as a one-page document of type `photo`. */
export function useSaveItemPhoto(item: Item): (photo: ScannedPage) => void {
  const { createId, imageProcessor } = useServices();
  const { addPages } = useDocumentFileActions();
  const saveEdits = useSaveEdits();
  const runAction = useActionRunner();

  return ({ uri, lines }) =>
    runAction(async () => {
      const recordId = createId();
      await saveEdits([
        buildCreateEdit('documents', recordId, {
          type: 'photo',
          title: item.name,
          itemId: item.id,
          ocrText: buildOcrText(lines),
        }),
      ]);
      try {
        await addPages(recordId, [uri]);
      } catch (error) {
        await saveEdits([{ type: 'delete', table: 'documents', recordId }]);
        throw error;
      }
      imageProcessor.deleteImage(uri);
    });
}
