import {
  applyMutation,
  buildNewHome,
  createHomeState,
  DomainError,
  getEditTarget,
  getRecordName,
  type HomeCreateFields,
  type HomeState,
  HomeStateDraft,
  type MutationContext,
  type Profile,
} from '@gable/domain';

import type { QueueEntry, RejectedChange } from './MutationQueue';
import type { Operation } from './operations';

/** Marks a record version that the server has not stamped. */
const PENDING_REVISION = 0;

export function buildLocalContext(profile: Profile, now: string): MutationContext {
  return { userId: profile.id, now, revision: PENDING_REVISION };
}

export function buildNewHomeState(
  homeId: string,
  fields: HomeCreateFields,
  profile: Profile,
  now: string,
): HomeState {
  const home = buildNewHome(homeId, fields, buildLocalContext(profile, now));
  // The server assigns the membership's id; the first pull replaces this one.
  return createHomeState(home, [
    { membershipId: homeId, userId: profile.id, displayName: profile.displayName, role: 'owner' },
  ]);
}

/** The server's state of a home, if it has one yet, with the pending `entries` applied. */
export function computeVisibleState(
  serverState: HomeState | undefined,
  entries: QueueEntry[],
  profile: Profile,
): HomeState | undefined {
  let draft = serverState && new HomeStateDraft(serverState);
  for (const { homeId, createdAt, operations } of entries) {
    for (const operation of operations) {
      try {
        if (operation.type === 'createHome') {
          draft ??= new HomeStateDraft(
            buildNewHomeState(homeId, operation.fields, profile, createdAt),
          );
        } else {
          draft?.applyChanges(
            applyMutation(draft.state, operation, buildLocalContext(profile, createdAt)),
          );
        }
      } catch (error) {
        // The server state already holds this operation, or conflicts with it and will reject it.
        if (!(error instanceof DomainError)) throw error;
      }
    }
  }
  return draft?.state;
}

export function buildRejectedChange(
  homeId: string,
  state: HomeState | undefined,
  operation: Operation,
  errorCode: string,
): RejectedChange {
  const homeName = state?.home.name ?? '';
  const target = operation.type === 'createHome' ? null : getEditTarget(operation);
  const record = target && state?.records[target.table].get(target.id);
  const fields = 'fields' in operation ? operation.fields : {};
  return {
    homeId,
    operation,
    errorCode,
    homeName,
    recordName: target ? getRecordName({ ...record, ...fields }) : homeName,
  };
}
