import { useFeedback } from './contexts';
import { useActionRunner } from './useActionRunner';
import type { UndoFunction } from '../../services/sync/HomeEditor';
import type { SnackbarAction } from '../../stores/feedbackStore';

/** Returns the function that reports an undoable save, with Undo as the last action. */
export function useUndoSnackbar(): (
  text: string,
  undoSave: UndoFunction,
  otherActions?: SnackbarAction[],
) => void {
  const { showSnackbar } = useFeedback();
  const runAction = useActionRunner();

  async function undoOrExplain(undoSave: UndoFunction): Promise<void> {
    const isUndone = await undoSave();
    if (!isUndone) showSnackbar('It’s too late to undo that.');
  }

  return (text, undoSave, otherActions = []) =>
    showSnackbar(text, [
      ...otherActions,
      { label: 'Undo', onPress: () => runAction(() => undoOrExplain(undoSave)) },
    ]);
}
