import { type ReactElement, useState } from 'react';

import { useHome, useMembers } from '../../hooks/core/useOpenHome';
import { useIsOwner } from '../../hooks/members/useIsOwner';
import { useHomeRemoval } from '../../hooks/settings/useHomeRemoval';
import { MenuRow, MenuSection } from '../data/Menu';
import { RequestDialog } from '../dialogs/RequestDialog';
import { MembersMenuRow } from '../members/MembersMenuRow';

/** Lets the owner delete the open home, and a member leave it. */
export function HomeRemovalSection(): ReactElement {
  const home = useHome();
  const isShared = useMembers().length > 1;
  const isOwner = useIsOwner();
  const { deleteOpenHome, leaveOpenHome } = useHomeRemoval();
  const [dialog, setDialog] = useState<'delete' | 'leave' | null>(null);
  const noun = home.kind === 'car' ? 'car' : 'home';

  return (
    <MenuSection title={isOwner ? 'Ownership' : 'Membership'}>
      <MembersMenuRow />
      {isOwner ? (
        <MenuRow
          icon="delete"
          label={`Delete this ${noun}`}
          isDestructive
          onPress={() => setDialog('delete')}
        />
      ) : (
        <MenuRow
          icon="exit-run"
          label={`Leave this ${noun}`}
          isDestructive
          onPress={() => setDialog('leave')}
        />
      )}
      {dialog === 'delete' && (
        <RequestDialog
          icon="delete-outline"
          title={`Delete this ${noun}?`}
          message={`All of its records and files will be erased${isShared ? ', for every member' : ''}. This can’t be undone.`}
          expectedText={home.name}
          confirmLabel="Delete"
          isDestructive
          sendRequest={deleteOpenHome}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'leave' && (
        <RequestDialog
          icon="exit-run"
          title={`Leave ${home.name}?`}
          message="Its records will be removed from your phone, your open tasks will be unassigned, and its project share links will stop working. To come back, you’ll need a new invite."
          confirmLabel="Leave"
          isDestructive
          sendRequest={leaveOpenHome}
          onClose={() => setDialog(null)}
        />
      )}
    </MenuSection>
  );
}
