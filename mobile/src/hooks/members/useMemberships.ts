import type { Membership } from '@gable/domain';

import { fetchMemberships } from '../../services/api/membersApi';
import { useAccount } from '../core/contexts';
import { useHome } from '../core/useOpenHome';
import { type ServerData, useServerData } from '../core/useServerData';

/** The open home's members and pending invites with their addresses, which only the owner can read. */
export function useMemberships(): ServerData<Membership[]> {
  const { api } = useAccount();
  const { id, revision } = useHome();
  return useServerData(() => fetchMemberships(api, id), { revision });
}
