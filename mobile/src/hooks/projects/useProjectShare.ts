import {
  findActiveShare,
  formatShortDate,
  type Project,
  SHARE_LINK_DAYS,
  toCalendarDate,
} from '@gable/domain';

import { deleteShareLink, postShareLink } from '../../services/api/sharesApi';
import type { ConfirmationRequest } from '../../stores/feedbackStore';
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
  confirmCreation: () => void;
  confirmRevocation: () => void;
}

export function useProjectShare(project: Project): ProjectShare {
  const { api } = useAccount();
  const { sharing } = useServices();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const today = useToday();
  const isLinkActive = findActiveShare(project, new Date().toISOString()) !== null;
  const expiryDateText =
    project.shareExpires && formatShortDate(toCalendarDate(new Date(project.shareExpires)), today);

  const creation = useSyncedHomeAction(async () => {
    const { url } = await postShareLink(api, project.id);
    await sharing.shareLink(url);
  });
  // Revoking does not wait for the queue, because no unsent edit may keep a link open.
  const revocation = usePendingAction(async () => {
    await deleteShareLink(api, project.id);
    showSnackbar('Link revoked');
  });

  async function confirmAction(action: PendingAction, request: ConfirmationRequest): Promise<void> {
    if (await requestConfirmation(request)) action.startAction();
  }

  const period = isLinkActive ? `until ${expiryDateText}` : `for ${SHARE_LINK_DAYS} days`;
  return {
    isLinkActive,
    expiryDateText,
    creation,
    revocation,
    confirmCreation: () =>
      void confirmAction(creation, {
        icon: 'link-variant',
        title: 'What your pro will see',
        message:
          'The title, scope, estimate, date and status, and the service history of the linked items. ' +
          'Your documents, past costs, contractors and address stay private.\n\n' +
          `Anyone with the link can open it ${period}.`,
        confirmLabel: 'Share link',
      }),
    confirmRevocation: () =>
      void confirmAction(revocation, {
        icon: 'link-variant-off',
        title: 'Revoke this link?',
        message: 'It stops working for everyone who has it. You can share a new one later.',
        confirmLabel: 'Revoke link',
        isDestructive: true,
      }),
  };
}
