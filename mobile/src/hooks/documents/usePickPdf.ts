import { MAX_PDF_BYTES, MAX_PDF_MEGABYTES } from '@gable/domain';

import type { RouteParams } from '../../navigation/routes';
import { useAccount, useFeedback, useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useAppNavigation } from '../core/useAppNavigation';

/** Returns the function that picks a PDF and opens the form of its new document. */
export function usePickPdf(): (params: RouteParams['Scan']) => void {
  const { documentPicker } = useServices();
  const { temporaryFiles } = useAccount().files;
  const { showSnackbar } = useFeedback();
  const navigation = useAppNavigation();
  const runAction = useActionRunner();

  return (params) =>
    runAction(async () => {
      const file = await documentPicker.pickFile('pdf');
      if (!file) return;
      if (file.byteCount > MAX_PDF_BYTES) {
        file.deleteCopy();
        return showSnackbar(`That PDF is too large. The limit is ${MAX_PDF_MEGABYTES} MB.`);
      }
      // Sign-out deletes the account's temporary files, but not the picker's copy.
      const { uri } = await temporaryFiles.copyFile(file.name, file.uri).finally(file.deleteCopy);
      navigation.navigate('DocumentForm', { ...params, pdf: { uri, name: file.name } });
    });
}
