import { DomainError, type ErrorCode, parseInput } from '../errors';
import { applyMutation } from './applyMutation';
import { type MutationContext, type MutationResult, mutationSchema } from './mutation';
import { getCreatedRecord } from './references';
import { type HomeState, HomeStateDraft } from '../models/homeState';

/** By mutation id: the code of its rejection, or null when it was applied. */
export type ResultMap = Map<string, ErrorCode | null>;

interface BatchContext extends MutationContext {
  /** The results of earlier requests. A replayed mutation gets the same one and changes nothing. */
  storedResults: ResultMap;
  /** Record ids that other homes use. */
  foreignRecordIds: ReadonlySet<string>;
}

export interface BatchOutcome {
  state: HomeState;
  newResults: ResultMap;
  errorByMutationId: Map<string, DomainError>;
}

/** Validates and applies each untrusted mutation separately, so a rejected one blocks no other. */
export function applyMutationBatch(
  state: HomeState,
  inputs: readonly { id: string }[],
  context: BatchContext,
): BatchOutcome {
  const draft = new HomeStateDraft(state);
  const newResults: ResultMap = new Map();
  const errorByMutationId = new Map<string, DomainError>();

  for (const input of inputs) {
    const storedErrorCode = context.storedResults.get(input.id);
    if (storedErrorCode) {
      errorByMutationId.set(
        input.id,
        new DomainError(storedErrorCode, `mutation ${input.id} was rejected by an earlier request`),
      );
    }
    if (context.storedResults.has(input.id) || newResults.has(input.id)) continue;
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
      newResults.set(input.id, null);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      errorByMutationId.set(input.id, error);
      newResults.set(input.id, error.code);
    }
  }
  return { state: draft.state, newResults, errorByMutationId };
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
