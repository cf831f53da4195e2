import type { DocumentReference } from '../../services/uploads/uploads';
import { useAccount, useFeedback } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

/** Returns the function that discards a document's failed uploads after a confirmation. */
export function useDiscardUploads(): (target: DocumentReference) => void {
  const { pageEditor } = useAccount().files;
  const { requestConfirmation } = useFeedback();
  const runAction = useActionRunner();

  return (target) =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        icon: 'trash-can-outline',
        title: 'Discard what didn’t upload?',
        message: 'It’s only on this phone, so it can’t be brought back.',
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (isConfirmed) await pageEditor.discardFailedUploads(target);
    });
}
