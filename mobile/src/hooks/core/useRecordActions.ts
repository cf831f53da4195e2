import type { Edit, TableName } from '@gable/domain';

import { useAccount, useFeedback } from './contexts';
import { useActionRunner } from './useActionRunner';
import { useAppNavigation } from './useAppNavigation';
import { useHomeId } from './useOpenHome';

/** Returns the function that saves edits to the open home, all of them or none. */
export function useSaveEdits(): (edits: Edit[]) => Promise<void> {
  const { editor } = useAccount();
  const homeId = useHomeId();
  return (edits) => editor.saveEdits(homeId, edits);
}

/** Returns the function that leaves a record's detail screen, deletes the record and offers Undo. */
export function useDeleteRecord(): (
  table: TableName,
  recordId: string,
  recordName: string,
) => void {
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const runAction = useActionRunner();
  const { showSnackbar } = useFeedback();

  return (table, recordId, recordName) => {
    // A second tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    runAction(async () => {
      await saveEdits([{ type: 'delete', table, recordId }]);
      const restoreRecord = (): void =>
        runAction(() => saveEdits([{ type: 'restore', table, recordId }]));
      showSnackbar(`${recordName} deleted`, [{ label: 'Undo', onPress: restoreRecord }]);
    });
  };
}
