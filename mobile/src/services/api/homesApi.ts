import {
  type ChangesPage,
  changesPageSchema,
  createListSchema,
  type Home,
  type HomeCreateFields,
  homeSchema,
  type Mutation,
  type MutationResult,
  mutationResultsSchema,
} from '@gable/domain';

import type { ApiClient } from './ApiClient';
import { REQUEST_TIMEOUT_MS } from './apiTransport';

const homeListSchema = createListSchema(homeSchema);

export async function fetchHomes(api: ApiClient, signal?: AbortSignal): Promise<Home[]> {
  const { data } = await api.fetchJson(homeListSchema, { method: 'GET', path: '/homes', signal });
  return data;
}

export function postHome(
  api: ApiClient,
  id: string,
  fields: HomeCreateFields,
  signal?: AbortSignal,
): Promise<Home> {
  return api.fetchJson(homeSchema, {
    method: 'POST',
    path: '/homes',
    body: { ...fields, id },
    signal,
  });
}

export async function postMutations(
  api: ApiClient,
  homeId: string,
  mutations: Mutation[],
  options: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<MutationResult[]> {
  const { results } = await api.fetchJson(mutationResultsSchema, {
    method: 'POST',
    path: `/homes/${homeId}/mutations`,
    body: { mutations },
    ...options,
  });
  return results;
}

interface ChangesOptions {
  cursor: string | null;
  timeoutSeconds: number;
  signal?: AbortSignal;
}

export function fetchChanges(
  api: ApiClient,
  homeId: string,
  { cursor, timeoutSeconds, signal }: ChangesOptions,
): Promise<ChangesPage> {
  return api.fetchJson(changesPageSchema, {
    method: 'GET',
    path: `/homes/${homeId}/changes`,
    query: { cursor: cursor ?? '', timeoutSeconds: String(timeoutSeconds) },
    timeoutMs: timeoutSeconds * 1000 + REQUEST_TIMEOUT_MS,
    signal,
  });
}

/** Call only after the user has confirmed: the request repeats the home's name by itself. */
export async function deleteHome(api: ApiClient, { id, name }: Home): Promise<void> {
  await api.sendRequest({
    method: 'DELETE',
    path: `/homes/${id}`,
    body: { confirmationName: name },
  });
}
