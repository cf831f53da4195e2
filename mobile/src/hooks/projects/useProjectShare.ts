import { findActiveShare, formatShortDate, type Project, toCalendarDate } from '@gable/domain';

import { deleteShareLink, postShareLink } from '../../services/api/sharesApi';
import { useAccount, useFeedback, useServices } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';
import { useToday } from '../core/useToday';
import { useSyncedHomeAction } from '../sync/useSyncedHomeAction';

export interface ProjectShare {
  isLinkActive: boolean;
  /** Null when the project has no link, active or expired. */
  expiryDateText: string | null;
  creation: PendingAction;
  revocation: PendingAction;
  confirmRevocation: () => void;
}

export function useProjectShare(project: Project): ProjectShare {
  // `isLinkActive` reads the clock, which the React Compiler would cache.
  'use no memo';
  const { api } = useAccount();
  const { sharing } = useServices();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const today = useToday();
  const expiryDate = project.shareExpires && toCalendarDate(new Date(project.shareExpires));

  const creation = useSyncedHomeAction(async () => {
    const { url } = await postShareLink(api, project.id);
    await sharing.shareLink(url);
  });
  // Revoking does not wait for the queue, because no unsent edit may keep a link open.
  const revocation = usePendingAction(async () => {
    await deleteShareLink(api, project.id);
    showSnackbar('Link revoked');
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'link-variant-off',
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. You can share a new one later.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    });
    if (isConfirmed) revocation.startAction();
  }

  return {
    isLinkActive: findActiveShare(project, new Date().toISOString()) !== null,
    expiryDateText: expiryDate && formatShortDate(expiryDate, today),
    creation,
    revocation,
    confirmRevocation: () => void confirmRevocation(),
  };
}
