import { pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { toCalendarDate } from '@gable/domain';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function openExpenseDetail({ isItemDeleted }) {
  const phone = await createPhoneWithHome();
  const { home } = phone;
  const date = toCalendarDate(new Date());
  const itemId = await home.createRecord('items', { name: 'Furnace' });
  const serviceEventId = await home.createRecord('serviceEvents', {
    description: 'Replaced igniter',
    date,
    itemId,
  });
  await home.createRecord('expenses', {
    vendor: 'Dane Heating',
    amountCents: 28_500,
    date,
    serviceEventId,
  });
  if (isItemDeleted) await home.deleteRecord('items', itemId);
  await renderApp(phone);
  await pressButton(/^Spent this year/);
  await pressButton(/Dane Heating/);
  await screen.findByText('Vendor');
}

it('shows the linked service event', async () => {
  await openExpenseDetail({ isItemDeleted: false });

  expect(screen.getByText('Replaced igniter')).toBeOnTheScreen();
});

it('hides the linked service event of a deleted item', async () => {
  await openExpenseDetail({ isItemDeleted: true });

  expect(screen.queryByText('Replaced igniter')).not.toBeOnTheScreen();
});
