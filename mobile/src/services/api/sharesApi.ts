import { type ShareLink, shareLinkSchema } from '@gable/domain';

import type { ApiClient } from './ApiClient';

export function postShareLink(api: ApiClient, projectId: string): Promise<ShareLink> {
  return api.fetchJson(shareLinkSchema, { method: 'POST', path: `/projects/${projectId}/share` });
}

export async function deleteShareLink(api: ApiClient, projectId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/projects/${projectId}/share` });
}
