/** A plan sets the storage allowance of the homes that an account owns, and nothing else. */
export const PLAN_IDS = ['free', 'plus'] as const;

export type PlanId = (typeof PLAN_IDS)[number];
