export interface Suggestion<Value> {
  value: Value | null;
  /** Distinct values, best first. */
  candidates: Value[];
}

export const MAX_CANDIDATE_COUNT = 6;

/** The best of `rankedValues`, followed by any of `requiredValues` that is not among them. */
export function listCandidates<Value>(
  rankedValues: readonly Value[],
  requiredValues: readonly Value[] = [],
): Value[] {
  const bestValues = [...new Set(rankedValues)].slice(0, MAX_CANDIDATE_COUNT);
  return [...new Set([...bestValues, ...requiredValues])];
}
