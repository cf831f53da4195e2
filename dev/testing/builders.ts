import { randomUUID } from 'node:crypto';

import {
  applyMutation,
  buildNewHome,
  type Contractor,
  CONTRACTOR_DEFAULTS,
  createHomeState,
  DOCUMENT_DEFAULTS,
  type Edit,
  EMPTY_FILE_FIELDS,
  EMPTY_SHARE_FIELDS,
  type Expense,
  EXPENSE_DEFAULTS,
  type Home,
  type HomeDocument,
  type HomeState,
  type Item,
  ITEM_DEFAULTS,
  mergeChanges,
  type MutationContext,
  OPEN_TASK_FIELDS,
  type Project,
  PROJECT_DEFAULTS,
  type RecordLists,
  type RecordMetadata,
  SERVICE_EVENT_DEFAULTS,
  type ServiceEvent,
  type Task,
  TASK_DEFAULTS,
  type Unit,
} from '@gable/domain';

export const TEST_HOME_ID = '11111111-1111-4111-8111-111111111111';
export const TEST_USER_ID = '22222222-2222-4222-8222-222222222222';

const TEST_CONTEXT: MutationContext = {
  userId: TEST_USER_ID,
  now: '2025-03-01T12:00:00.000Z',
  revision: 1,
};

function buildMetadata(): RecordMetadata {
  const { now, revision } = TEST_CONTEXT;
  return {
    id: randomUUID(),
    homeId: TEST_HOME_ID,
    revision,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  const fields = { kind: 'property', propertyType: 'house', name: 'Maple Street', country: 'US' };
  return { ...buildNewHome(TEST_HOME_ID, fields, TEST_CONTEXT), ...overrides };
}

export function buildCar(overrides: Partial<Home> = {}): Home {
  const fields = { kind: 'car', name: 'Outback', country: 'US' };
  return { ...buildNewHome(TEST_HOME_ID, fields, TEST_CONTEXT), ...overrides };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return { ...buildMetadata(), label: 'Unit 1', ...overrides };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return { ...buildMetadata(), ...ITEM_DEFAULTS, name: 'Furnace', ...overrides };
}

export function buildServiceEvent(overrides: Partial<ServiceEvent> = {}): ServiceEvent {
  return {
    ...buildMetadata(),
    ...SERVICE_EVENT_DEFAULTS,
    description: 'Tune-up',
    date: '2025-03-01',
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...buildMetadata(),
    ...TASK_DEFAULTS,
    title: 'Replace filter',
    anchorDay: null,
    ...OPEN_TASK_FIELDS,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<HomeDocument> = {}): HomeDocument {
  return {
    ...buildMetadata(),
    ...DOCUMENT_DEFAULTS,
    title: 'Receipt',
    ...EMPTY_FILE_FIELDS,
    createdBy: TEST_USER_ID,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    ...buildMetadata(),
    ...EXPENSE_DEFAULTS,
    date: '2025-03-01',
    amountCents: 10_000,
    ...overrides,
  };
}

export function buildContractor(overrides: Partial<Contractor> = {}): Contractor {
  return { ...buildMetadata(), ...CONTRACTOR_DEFAULTS, name: 'Dane Heating', ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    ...buildMetadata(),
    ...PROJECT_DEFAULTS,
    title: 'Replace blower',
    ...EMPTY_SHARE_FIELDS,
    ...overrides,
  };
}

/** A home whose only member is its owner, `TEST_USER_ID`. */
export function buildHomeState(records: RecordLists = {}, home = buildHome()): HomeState {
  const owner = { membershipId: randomUUID(), userId: TEST_USER_ID, displayName: 'Alex' };
  return createHomeState(home, [{ ...owner, role: 'owner' }], records);
}

/** Applies `edits` in order, on 2025-03-01. */
export function applyEdits(state: HomeState, ...edits: Edit[]): HomeState {
  return edits.reduce(
    (current, edit) => mergeChanges(current, applyMutation(current, edit, TEST_CONTEXT)),
    state,
  );
}
