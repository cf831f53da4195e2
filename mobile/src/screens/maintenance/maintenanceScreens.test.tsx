import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { CAR_FIELDS } from '@gable/dev/testing/TestUser';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

async function pressCheckbox(name) {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

async function openReview(entryName, homeFields) {
  const phone = await createPhoneWithHome(homeFields);
  await renderApp(phone);
  await pressButton('Start checklist');
  await pressCheckbox(entryName);
  await pressButton('Review 1 selected');
  return phone;
}

async function openStarterItemForm(name) {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await openTab('Items');
  await pressButton(name);
  return phone;
}

it('adds the checked item without the task that was unchecked in the review', async () => {
  const phone = await openReview('Furnace');

  await pressCheckbox(/Tune up furnace/);
  await pressButton('Add 1 item and 1 task');

  await waitForServerRecords(phone.home, 'items', [{ name: 'Furnace', category: 'system' }]);
  await waitForServerRecords(phone.home, 'tasks', [{ title: 'Replace furnace filter' }]);
});

it('finishes offline and returns to a Dashboard without the checklist card', async () => {
  const phone = await openReview('Gutters');
  await setOnline(phone, false);

  await pressButton('Add 1 task');

  expect(await screen.findByText('Added 1 task')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dashboard tab')).toBeOnTheScreen();
  expect(screen.queryByText('Start checklist')).not.toBeOnTheScreen();
});

it('adds the plan once when Add is tapped twice', async () => {
  const phone = await openReview('Dryer');
  const addButton = screen.getByRole('button', { name: 'Add 1 item and 1 task' });

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  await waitForServerRecords(phone.home, 'items', [{ name: 'Dryer' }]);
});

it('keeps the review open when the phone’s storage is full', async () => {
  const phone = await openReview('Dryer');
  jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Add 1 item and 1 task');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByText('Review schedule')).toBeOnTheScreen();
});

it('asks before closing a checklist that has checked entries', async () => {
  await openReview('Dryer');
  await pressButton('Back');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('suggests a car’s tasks in its own distance unit', async () => {
  await openReview('Engine oil', { ...CAR_FIELDS, country: 'CA' });

  expect(screen.getByText('Every 8,000 km or 6 months')).toBeOnTheScreen();
});

it('marks what the home already has when opened from More', async () => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('tasks', { title: 'Clean gutters', recurrence: 'yearly' });
  await renderApp(phone);
  await openTab('More');

  await pressButton('Suggested maintenance');

  expect(await screen.findByRole('checkbox', { name: 'Gutters, added' })).toBeDisabled();
});

it('fills in the name and category from a starter chip', async () => {
  const phone = await openStarterItemForm('Water heater');

  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ name: 'Water heater', category: 'system' }]);
});

it('returns to the default category when the name leaves the catalog', async () => {
  const phone = await openStarterItemForm('Water heater');
  await fillField('Name', 'Toaster');

  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ category: 'appliance' }]);
});

it('keeps the category that the user picked when the name changes', async () => {
  const phone = await openStarterItemForm('Water heater');
  await selectOption('Category', 'other');
  await fillField('Name', 'Dryer');

  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ category: 'other' }]);
});

it('adds a suggested spec label with one tap', async () => {
  const phone = await openStarterItemForm('Furnace');

  await pressButton('Filter size');
  await fillField('Spec 1 value', '16x25x1');
  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ specs: { 'Filter size': '16x25x1' } }]);
});

it('offers the tasks of an item that was just added', async () => {
  const phone = await openStarterItemForm('Water heater');
  await pressButton('Save item');

  await pressButton('Review');
  await pressButton('Add 1 task');

  const [item] = await phone.home.fetchRecords('items');
  await waitForServerRecords(phone.home, 'tasks', [
    { title: 'Flush water heater', itemId: item.id },
  ]);
});

it('offers only the missing tasks on an item’s detail', async () => {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', { name: 'Gas furnace' });
  await phone.home.createRecord('tasks', { title: 'Tune up furnace', itemId });
  await renderApp(phone);
  await openTab('Items');
  await pressButton(/Gas furnace/);

  await pressButton(/1 suggested task/);

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Replace furnace filter/);
});
