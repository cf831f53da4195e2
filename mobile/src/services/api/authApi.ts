import {
  type Credentials,
  credentialsSchema,
  type LoginInput,
  type Profile,
  profileSchema,
  type SignUpInput,
} from '@gable/domain';

import type { ApiClient } from './ApiClient';

export function postSignUp(api: ApiClient, input: SignUpInput): Promise<Credentials> {
  return api.fetchJson(credentialsSchema, { method: 'POST', path: '/auth/signup', body: input });
}

export function postLogin(api: ApiClient, input: LoginInput): Promise<Credentials> {
  return api.fetchJson(credentialsSchema, { method: 'POST', path: '/auth/login', body: input });
}

export async function postLogout(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/logout' });
}

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.fetchJson(profileSchema, { method: 'GET', path: '/me' });
}
