import { fillField, openTab, pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { CAR_FIELDS } from '@gable/dev/testing/TestUser';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../styles/theme';

async function searchFor(query) {
  await pressButton('Search');
  await fillField('Search Maple Street', query);
}

it('is offered in the header of every tab', async () => {
  await renderApp(await createPhoneWithHome());

  for (const tabTitle of ['Dashboard', 'Items', 'Tasks', 'Docs', 'More']) {
    await openTab(tabTitle);
    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  }
});

it("highlights the match in a document's text, offline and ignoring accents", async () => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('documents', { title: 'Facture', ocrText: 'ÉCHANGEUR\n84,50 $' });
  await renderApp(phone);
  await screen.findByText('Nothing due this week');
  await setOnline(phone, false);

  await searchFor('echangeur');

  expect(await screen.findByText('ÉCHANGEUR 84,50 $')).toBeOnTheScreen();
  expect(screen.getByText('ÉCHANGEUR')).toHaveStyle({
    backgroundColor: LIGHT_THEME.tones.warning.tint,
  });
});

it.each([
  ['Items', 'items', { name: 'Boiler' }, 'Edit item'],
  ['Tasks', 'tasks', { title: 'Boiler' }, 'Edit task'],
  ['Documents', 'documents', { title: 'Boiler' }, 'Edit document'],
  [
    'Expenses',
    'expenses',
    { vendor: 'Boiler', amountCents: 100, date: '2025-03-01' },
    'Edit expense',
  ],
  ['Contractors', 'contractors', { name: 'Boiler' }, 'Edit contractor'],
  ['Projects', 'projects', { title: 'Boiler' }, 'Edit project'],
  [
    'Service history',
    'serviceEvents',
    { description: 'Boiler', date: '2025-03-01' },
    /^Edit service/,
  ],
])('opens a result of the group %s', async (heading, table, fields, editLabel) => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord(table, fields);
  await renderApp(phone);
  await searchFor('boiler');
  await screen.findByRole('heading', { name: heading });

  await pressButton(/^Boiler/);

  expect(await screen.findByRole('button', { name: editLabel })).toBeOnTheScreen();
});

it('shows three results of a group until See all is pressed', async () => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('tasks', { title: 'Replace filter' });
  for (const number of [1, 2, 3, 4]) {
    await phone.home.createRecord('items', { name: `Filter ${number}` });
  }
  await renderApp(phone);
  await searchFor('filter');
  expect(await screen.findAllByText(/^Filter \d/)).toHaveLength(3);

  await pressButton('See all 4 in Items');

  expect(await screen.findAllByText(/^Filter \d/)).toHaveLength(4);
});

it('finds nothing in a home that is not open', async () => {
  const phone = await createPhoneWithHome();
  const car = await phone.user.createHome(CAR_FIELDS);
  await car.createRecord('items', { name: 'Battery' });
  await renderApp(phone);

  await searchFor('battery');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
