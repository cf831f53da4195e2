import { DomainError, parseInput } from '../errors';
import { applyMutation } from './applyMutation';
import { type HomeState, HomeStateDraft } from './homeState';
import { type MutationContext, type MutationResult, mutationSchema } from './mutation';
import { getCreatedRecord } from './references';

interface BatchContext extends MutationContext {
  /** Mutations that an earlier request applied. Replaying one changes nothing. */
  appliedMutationIds: ReadonlySet<string>;
  /** Record ids that other homes use. */
  foreignRecordIds: ReadonlySet<string>;
}

export interface BatchOutcome {
  state: HomeState;
  newMutationIds: Set<string>;
  errorByMutationId: Map<string, DomainError>;
}

/** Validates and applies each untrusted mutation separately, so a rejected one blocks no other. */
export function applyMutationBatch(
  state: HomeState,
  inputs: readonly { id: string }[],
  context: BatchContext,
): BatchOutcome {
  const draft = new HomeStateDraft(state);
  const newMutationIds = new Set<string>();
  const errorByMutationId = new Map<string, DomainError>();

  for (const input of inputs) {
    const isReplay =
      context.appliedMutationIds.has(input.id) ||
      newMutationIds.has(input.id) ||
      errorByMutationId.has(input.id);
    if (isReplay) continue;
    try {
      const mutation = parseInput(mutationSchema, input);
      const createdRecord = getCreatedRecord(mutation);
      if (createdRecord && context.foreignRecordIds.has(createdRecord.id)) {
        throw new DomainError(
          'duplicate_id',
          `${createdRecord.table} record ${createdRecord.id} already exists`,
        );
      }
      draft.applyChanges(applyMutation(draft.state, mutation, context));
      newMutationIds.add(input.id);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errorByMutationId.set(input.id, error);
    }
  }
  return { state: draft.state, newMutationIds, errorByMutationId };
}

export function listMutationResults(
  inputs: readonly { id: string }[],
  outcome: BatchOutcome,
): MutationResult[] {
  return inputs.map(({ id }) => {
    const error = outcome.errorByMutationId.get(id);
    return error ? { id, status: 'rejected', error: error.toBody() } : { id, status: 'applied' };
  });
}
