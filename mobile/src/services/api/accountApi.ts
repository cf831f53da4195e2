import {
  createListSchema,
  type DeviceSession,
  deviceSessionSchema,
  type PasswordChange,
  type Profile,
  profileSchema,
  type ProfileUpdate,
} from '@gable/domain';

import type { ApiClient } from './ApiClient';

const sessionListSchema = createListSchema(deviceSessionSchema);

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.fetchJson(profileSchema, { method: 'GET', path: '/me' });
}

export function patchProfile(api: ApiClient, update: ProfileUpdate): Promise<Profile> {
  return api.fetchJson(profileSchema, { method: 'PATCH', path: '/me', body: update });
}

export async function deleteProfile(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: '/me' });
}

export async function putPassword(api: ApiClient, change: PasswordChange): Promise<void> {
  await api.sendRequest({ method: 'PUT', path: '/me/password', body: change });
}

export async function fetchSessions(api: ApiClient): Promise<DeviceSession[]> {
  const { data } = await api.fetchJson(sessionListSchema, { method: 'GET', path: '/me/sessions' });
  return data;
}

export async function deleteSession(api: ApiClient, sessionId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/me/sessions/${sessionId}` });
}
