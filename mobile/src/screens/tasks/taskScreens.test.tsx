import {
  fillField,
  openPicker,
  openTab,
  pickDate,
  pressButton,
  pressRadio,
  pressSegment,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { addDays, toCalendarDate } from '@gable/domain';
import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

it('acceptance 2: completing a monthly task creates the next one', async () => {
  await renderApp(await createPhoneWithHome());
  await openTab('Tasks');
  await pressButton('Add task');
  await fillField('Title', 'Test alarms');
  await pickDate('Due date', '2025-03-10');
  await pressRadio('Monthly');
  await pressButton('Save task');

  await pressButton('Complete Test alarms');

  await pressSegment('Done');
  expect(await screen.findByText('Test alarms')).toBeOnTheScreen();
  await pressSegment('Open 1');
  await pressButton(/^Test alarms/);
  expect(await screen.findByText('Apr 10, 2025')).toBeOnTheScreen();
});

it('reopens a task with Undo', async () => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('tasks', { title: 'Clean gutters' });
  await renderApp(phone);
  await openTab('Tasks');
  await pressButton('Complete Clean gutters');
  await screen.findByText('No open tasks');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Complete Clean gutters' })).toBeOnTheScreen();
});

it('creates a linked item from the picker', async () => {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await pressButton('Add task');
  await fillField('Title', 'Tune');
  await openPicker('Item');
  await fillField('Search items', 'Piano');

  await pressButton(/Add “Piano”/);
  await pressButton('Save task');

  await waitFor(async () => {
    const [item] = await phone.home.fetchRecords('items');
    expect(await phone.home.fetchRecords('tasks')).toMatchObject([{ itemId: item.id }]);
  });
});

it('shows only overdue and upcoming tasks on the Dashboard', async () => {
  const phone = await createPhoneWithHome();
  for (const dayOffset of [-1, 7, 8]) {
    await phone.home.createRecord('tasks', {
      title: `Offset ${dayOffset}`,
      due: addDays(toCalendarDate(new Date()), dayOffset),
    });
  }

  await renderApp(phone);

  expect(await screen.findByText('Overdue · 1')).toBeOnTheScreen();
  expect(screen.getByText('Next 7 days · 1')).toBeOnTheScreen();
  expect(screen.queryByText('Offset 8')).not.toBeOnTheScreen();
});
