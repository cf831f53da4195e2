import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressRadio,
  pressSegment,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { CAR_FIELDS } from '@gable/dev/testing/TestUser';
import { addDays, formatDate, toCalendarDate } from '@gable/domain';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

const DRIVEN_CAR_FIELDS = { ...CAR_FIELDS, odometer: 61_240 };
const OIL_TASK_FIELDS = { title: 'Change the oil', dueOdometer: 65_000, odometerInterval: 5000 };
const ALARM_TASK_FIELDS = { title: 'Test alarms', due: '2025-01-31', recurrence: 'monthly' };

async function openTaskList(taskFields, homeFields) {
  const phone = await createPhoneWithHome(homeFields);
  await phone.home.createRecord('tasks', taskFields);
  await renderApp(phone);
  await openTab('Tasks');
  return phone;
}

async function openFilterTask() {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', {
    name: 'Furnace',
    brand: 'Carrier',
    specs: { 'Filter size': '16x25x1' },
    reorderUrl: 'https://example.com/filter',
  });
  await phone.home.createRecord('tasks', { title: 'Replace filter', itemId });
  await renderApp(phone);
  await openTab('Tasks');
  await pressButton(/^Replace filter/);
  return phone;
}

it('repeats a daily task from the day of completion', async () => {
  await openTaskList({ title: 'Water plants' });
  await pressButton(/^Water plants/);
  await pressButton('Edit task');
  await pickDate('Due date', '2025-03-10');
  await pressRadio('Daily');
  await pressRadio('The day I finish it');
  await pressButton('Save task');

  await pressButton('Mark done');

  await pressButton(/^Water plants/);
  expect(
    await screen.findByText(formatDate(addDays(toCalendarDate(new Date()), 1))),
  ).toBeOnTheScreen();
});

describe('a completed task’s row', () => {
  beforeEach(async () => {
    await openTaskList(ALARM_TASK_FIELDS);
    await screen.findByText('Test alarms');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await pressButton('Complete Test alarms');
  });

  it('ignores a second tap after 1,400 ms', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1400));

    await pressButton('Complete Test alarms');

    expect(screen.getByText('Test alarms done. Next: Feb 28, 2025')).toBeOnTheScreen();
  });

  it('is in the Done list at once', async () => {
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Done' }));

    expect(screen.getByText('Test alarms')).toBeOnTheScreen();
  });

  it('is replaced by its successor’s after 1,500 ms', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1500));

    await pressButton('Complete Test alarms');

    expect(screen.getByText('Test alarms done. Next: Mar 31, 2025')).toBeOnTheScreen();
  });

  it('shows a check mark at once', () => {
    const checkMark = String.fromCodePoint(MaterialCommunityIcons.glyphMap['check-circle']);

    expect(screen.getByRole('button', { name: 'Complete Test alarms' })).toHaveTextContent(
      checkMark,
    );
  });
});

it('skips an occurrence without listing it as done', async () => {
  await openTaskList(ALARM_TASK_FIELDS);
  await pressButton(/^Test alarms/);

  await pressButton('Skip once');

  expect(await screen.findByText('Test alarms skipped. Next: Feb 28, 2025')).toBeOnTheScreen();
  await pressSegment('Done');
  expect(await screen.findByText('Nothing done yet')).toBeOnTheScreen();
});

it('brings a skipped occurrence back with Undo', async () => {
  await openTaskList(ALARM_TASK_FIELDS);
  await pressButton(/^Test alarms/);
  await pressButton('Skip once');

  await pressButton('Undo');

  await pressButton(/^Test alarms/);
  expect(await screen.findByText('Jan 31, 2025')).toBeOnTheScreen();
});

it('makes a new mileage task due one interval after the odometer', async () => {
  const phone = await createPhoneWithHome(DRIVEN_CAR_FIELDS);
  await renderApp(phone);
  await pressButton('Add task');
  await fillField('Title', 'Change the oil');
  await fillField('Repeat by distance', '5,000');

  await pressButton('Save task');

  await waitForServerRecords(phone.home, 'tasks', [
    { odometerInterval: 5000, dueOdometer: 66_240 },
  ]);
});

it('selects repeating from completion when a task gets a distance', async () => {
  await openTaskList({ title: 'Rotate tires', recurrence: 'yearly' }, DRIVEN_CAR_FIELDS);
  await pressButton(/^Rotate tires/);
  await pressButton('Edit task');

  await fillField('Repeat by distance', '7500');

  expect(screen.getByRole('radio', { name: 'The day I finish it' })).toBeChecked();
});

it('asks for the reading when a mileage task is completed', async () => {
  await openTaskList(OIL_TASK_FIELDS, DRIVEN_CAR_FIELDS);
  await pressButton('Complete Change the oil');

  await fillField('Odometer', '65200');
  await pressButton('Complete');

  expect(await screen.findByText('Change the oil done. Next: 70,200 mi')).toBeOnTheScreen();
});

it('prefills a later service with the reading of the completion', async () => {
  const phone = await createPhoneWithHome(DRIVEN_CAR_FIELDS);
  const recordId = await phone.home.createRecord('tasks', OIL_TASK_FIELDS);
  await phone.home.saveEdits([
    { type: 'completeTask', recordId, completedOn: '2025-03-10', odometer: 60_900 },
  ]);
  await renderApp(phone);
  await openTab('Tasks');
  await pressSegment('Done');
  await pressButton(/^Change the oil/);

  await pressButton('Log service');

  expect(await screen.findByDisplayValue('60900')).toBeOnTheScreen();
});

it('leaves a mileage task open when its dialog is cancelled', async () => {
  await openTaskList(OIL_TASK_FIELDS, DRIVEN_CAR_FIELDS);
  await pressButton(/^Change the oil/);
  await pressButton('Mark done');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

it.each([
  ['65100', '100 mi over'],
  ['9999999', '9,999,999 mi'],
  ['10000000', 'Enter a whole number from 0 to 9,999,999.'],
  ['', 'Enter a whole number from 0 to 9,999,999.'],
  ['61.5', 'Enter a whole number.'],
])('answers the quick odometer update "%s" with "%s"', async (reading, expectedText) => {
  const phone = await createPhoneWithHome(DRIVEN_CAR_FIELDS);
  await phone.home.createRecord('tasks', OIL_TASK_FIELDS);
  await renderApp(phone);
  await pressButton('Update odometer');

  await fillField('Odometer', reading);
  await pressButton('Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('advances the odometer from a service logged in the car’s history', async () => {
  await renderApp(await createPhoneWithHome(DRIVEN_CAR_FIELDS));
  await pressButton(/^Service history/);
  await pressButton('Log service');
  await fillField('What was done', 'Alignment');
  await fillField('Odometer', '62000');

  await pressButton('Save service');

  await pressButton('Back');
  expect(await screen.findByText('62,000 mi')).toBeOnTheScreen();
});

it('shows the item’s specs on a task', async () => {
  await openFilterTask();

  expect(await screen.findByText('16x25x1')).toBeOnTheScreen();
});

it('opens the item’s reorder link from a task', async () => {
  const phone = await openFilterTask();

  await pressButton('Reorder Furnace');

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('https://example.com/filter');
});

it('logs a prefilled service from the snackbar of a completion', async () => {
  await openFilterTask();
  await pressButton('Mark done');

  await pressButton('Log service');
  await pressButton('Save service');

  await openTab('More');
  await pressButton('Service history');
  expect(
    await screen.findByText(`${formatDate(toCalendarDate(new Date()))} · Furnace`),
  ).toBeOnTheScreen();
});

it('replaces a done task’s Log service button with the logged service', async () => {
  await openTaskList({ title: 'Clean gutters' });
  await pressButton('Complete Clean gutters');
  await pressSegment('Done');
  await pressButton(/^Clean gutters/);

  await pressButton('Log service');
  await fillField('Cost', '120');
  await pressButton('Save service');

  expect(await screen.findByText('$120.00')).toBeOnTheScreen();
  expect(screen.queryByText('Log service')).not.toBeOnTheScreen();
});

it('totals the services of the home and of its items in its history', async () => {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', { name: 'Furnace' });
  await phone.home.createRecord('serviceEvents', {
    description: 'Tune-up',
    date: '2025-09-18',
    costCents: 14_900,
    itemId,
  });
  await phone.home.createRecord('serviceEvents', {
    description: 'Paint',
    date: '2024-06-01',
    costCents: 10_000,
  });
  await renderApp(phone);
  await openTab('More');

  await pressButton('Service history');

  expect(await screen.findByText('$249.00')).toBeOnTheScreen();
});

it('opens a link in a task’s notes', async () => {
  const phone = await openTaskList({ title: 'Order', notes: 'See https://example.com/manual.' });
  await pressButton(/^Order/);

  await fireEventAsync.press(await screen.findByRole('link'));

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('https://example.com/manual');
});
