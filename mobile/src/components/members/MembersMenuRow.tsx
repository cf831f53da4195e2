import { formatInteger } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHomeState } from '../../hooks/core/useOpenHome';
import { useIsOwner } from '../../hooks/members/useIsOwner';
import { MenuRow } from '../data/Menu';

/** Renders nothing for a member, because the Members screen is the owner's. */
export function MembersMenuRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const memberCount = useHomeState((state) => state.members.length);
  const isOwner = useIsOwner();
  if (!isOwner) return null;

  return (
    <MenuRow
      icon="account-multiple"
      label="Members"
      value={memberCount > 0 ? formatInteger(memberCount) : undefined}
      onPress={() => navigation.navigate('Members')}
    />
  );
}
