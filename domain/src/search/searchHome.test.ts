import {
  applyEdits,
  buildContractor,
  buildDocument,
  buildExpense,
  buildHomeState,
  buildItem,
  buildProject,
  buildServiceEvent,
  buildTask,
} from '@gable/dev/testing/builders';
import { expect, it, vi } from 'vitest';

import { parseSearchTerms } from './matcher';
import { itemMatcher } from './recordMatchers';
import { buildSearchIndex, searchHome } from './searchHome';
import { buildUpdateEdit } from '../mutations/mutation';

function findTitles({ records }, query) {
  return searchHome(records, parseSearchTerms(query)).flatMap(({ results }) =>
    results.map(({ title }) => title),
  );
}

it('groups the matches of every table', () => {
  const { records } = buildHomeState({
    items: [buildItem({ specs: { maker: 'Côté' } })],
    tasks: [buildTask({ notes: 'Call Côté' })],
    documents: [buildDocument({ ocrText: 'COTE ET FILS' })],
    expenses: [buildExpense({ vendor: 'Côté' })],
    contractors: [buildContractor({ name: 'Côté' })],
    projects: [buildProject({ scope: 'Quote from Côté' })],
    serviceEvents: [buildServiceEvent({ description: 'Côté replaced the igniter' })],
  });

  expect(searchHome(records, ['cote']).map(({ table }) => table)).toEqual([
    'items',
    'tasks',
    'documents',
    'expenses',
    'contractors',
    'projects',
    'serviceEvents',
  ]);
});

it('returns nothing for a blank query', () => {
  expect(findTitles(buildHomeState({ items: [buildItem()] }), '  ')).toEqual([]);
});

it('ranks the start of a title, then the rest of a title, then other fields', () => {
  const items = [
    buildItem({ name: 'Boiler', notes: 'Bleed the air' }),
    buildItem({ name: 'Chair' }),
    buildItem({ name: 'Air filter' }),
  ];

  expect(findTitles(buildHomeState({ items }), 'air')).toEqual(['Air filter', 'Chair', 'Boiler']);
});

it('ranks open tasks above done ones', () => {
  const tasks = [
    buildTask({ title: 'Mow back', status: 'done', completedOn: '2025-06-01' }),
    buildTask({ title: 'Mow front' }),
  ];

  expect(findTitles(buildHomeState({ tasks }), 'mow')).toEqual(['Mow front', 'Mow back']);
});

it.each(['1418.75', '$1,418.75'])('finds an amount typed as %s', (query) => {
  const expenses = [buildExpense({ vendor: 'Ortiz', amountCents: 141_875 })];

  expect(findTitles(buildHomeState({ expenses }), query)).toEqual(['Ortiz']);
});

it('omits a deleted item and its service events', () => {
  const item = buildItem({ name: 'Furnace' });
  const state = buildHomeState({
    items: [item],
    serviceEvents: [buildServiceEvent({ description: 'Furnace tune-up', itemId: item.id })],
  });
  expect(findTitles(state, 'furnace')).toHaveLength(2);

  const stateAfter = applyEdits(state, { type: 'delete', table: 'items', recordId: item.id });

  expect(findTitles(stateAfter, 'furnace')).toEqual([]);
});

it('omits item photos', () => {
  const documents = [buildDocument({ title: 'Furnace', type: 'photo' })];

  expect(findTitles(buildHomeState({ documents }), 'furnace')).toEqual([]);
});

it('follows an edit to an indexed record', () => {
  const item = buildItem({ name: 'Gas furnace' });
  const state = buildHomeState({ items: [item] });
  findTitles(state, 'gas');

  const stateAfter = applyEdits(state, buildUpdateEdit('items', item.id, { name: 'Gas boiler' }));

  expect(findTitles(stateAfter, 'gas')).toEqual(['Gas boiler']);
});

it('folds no record during a search that follows buildSearchIndex', () => {
  const state = buildHomeState({ items: [buildItem()] });
  Array.from(buildSearchIndex(state.records));
  const getFoldedText = vi.spyOn(itemMatcher, 'getFoldedText');

  expect(findTitles(state, 'f')).toEqual(['Furnace']);
  expect(getFoldedText).not.toHaveBeenCalled();
});

it.each([
  ['gas', 'gas f', ['Gas furnace']],
  ['gas f', 'gas', ['Gas boiler', 'Gas furnace']],
  ['gas', 'oil', ['Oil tank', 'Gas boiler']],
])('after a search for "%s", finds every match of "%s"', (lastQuery, query, expectedTitles) => {
  const items = ['Gas furnace', 'Gas boiler', 'Oil tank'].map((name) => buildItem({ name }));
  const state = buildHomeState({ items });
  findTitles(state, lastQuery);

  expect(findTitles(state, query)).toEqual(expectedTitles);
});
