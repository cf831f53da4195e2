import { buildUpdateEdit, type Project } from '@gable/domain';
import { useRef } from 'react';

import { useAccount, useServices } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';
import { useUndoSnackbar } from '../core/useUndoSnackbar';

/** Returns the function that ends a scheduled project. After the undo window that is final. */
export function useCloseProject(project: Project): (status: 'done' | 'cancelled') => void {
  const { editor } = useAccount();
  const { haptics, reportError } = useServices();
  const runAction = useActionRunner();
  const showUndoSnackbar = useUndoSnackbar();
  const isSavingRef = useRef(false);

  async function saveStatus(status: 'done' | 'cancelled'): Promise<void> {
    const undoSave = await editor.saveUndoableEdits(project.homeId, [
      buildUpdateEdit('projects', project.id, { status }),
    ]);
    if (!undoSave) return;
    if (status === 'done') haptics.signalSuccess().catch(reportError);
    showUndoSnackbar(status === 'done' ? 'Project done' : 'Project cancelled', undoSave);
  }

  return (status) => {
    // The second edit of a double tap would outlive the undo of the first.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    runAction(() =>
      saveStatus(status).finally(() => {
        isSavingRef.current = false;
      }),
    );
  };
}
