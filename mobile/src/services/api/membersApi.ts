import {
  createListSchema,
  type Invite,
  type InviteInput,
  inviteSchema,
  type Membership,
  membershipSchema,
} from '@gable/domain';

import type { ApiClient } from './ApiClient';

const inviteListSchema = createListSchema(inviteSchema);
const membershipListSchema = createListSchema(membershipSchema);

export function postInvite(api: ApiClient, input: InviteInput): Promise<Membership> {
  return api.fetchJson(membershipSchema, { method: 'POST', path: '/invites', body: input });
}

export async function fetchInvites(api: ApiClient): Promise<Invite[]> {
  const { data } = await api.fetchJson(inviteListSchema, { method: 'GET', path: '/invites' });
  return data;
}

export async function postInviteAnswer(
  api: ApiClient,
  inviteId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  await api.sendRequest({ method: 'POST', path: `/invites/${inviteId}/${answer}` });
}

export async function fetchMemberships(api: ApiClient, homeId: string): Promise<Membership[]> {
  const { data } = await api.fetchJson(membershipListSchema, {
    method: 'GET',
    path: '/members',
    query: { homeId },
  });
  return data;
}

export async function transferOwnership(api: ApiClient, membershipId: string): Promise<void> {
  await api.sendRequest({
    method: 'PATCH',
    path: `/members/${membershipId}`,
    body: { role: 'owner' },
  });
}

export async function deleteMembership(api: ApiClient, membershipId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/members/${membershipId}` });
}
