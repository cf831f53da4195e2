import {
  type Credentials,
  credentialsSchema,
  type LoginInput,
  type MagicLinkRequest,
  type Redemption,
  type RedemptionInput,
  redemptionSchema,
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

export async function postMagicLink(api: ApiClient, request: MagicLinkRequest): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/auth/magic', body: request });
}

export function postRedemption(api: ApiClient, input: RedemptionInput): Promise<Redemption> {
  return api.fetchJson(redemptionSchema, {
    method: 'POST',
    path: '/auth/magic/redeem',
    body: input,
  });
}
