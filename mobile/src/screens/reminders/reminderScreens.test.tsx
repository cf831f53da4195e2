import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressRadio,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { CAR_FIELDS } from '@gable/dev/testing/TestUser';
import { addDays, toCalendarDate } from '@gable/domain';
import { describe, expect, it } from '@jest/globals';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const TOMORROW = addDays(toCalendarDate(new Date()), 1);

/** The house is open, and the car has a task that is due tomorrow. */
async function createPhoneWithCarTask() {
  const phone = await createPhoneWithHome();
  const car = await phone.user.createHome(CAR_FIELDS);
  await car.createRecord('tasks', { title: 'Change oil', notes: 'Use 0W-20', due: TOMORROW });
  return { ...phone, car };
}

async function waitForReminder({ services: { notifications } }) {
  await waitFor(() => expect(notifications.pending).toHaveLength(1));
  return notifications.pending[0];
}

async function tapReminder(phone) {
  const reminder = await waitForReminder(phone);
  await act(async () => phone.services.notifications.tapNotification(reminder));
}

async function openSettings() {
  await openTab('More');
  await pressButton('Settings');
}

it('asks for permission when the first dated task is saved', async () => {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await pressButton('Add task');
  await fillField('Title', 'Clean gutters');
  await pickDate('Due date', TOMORROW);
  expect(phone.services.notifications.promptCount).toBe(0);

  await pressButton('Save task');

  expect(await waitForReminder(phone)).toMatchObject({ title: 'Clean gutters' });
  expect(phone.services.notifications.promptCount).toBe(1);
});

it("shows each home's overdue and upcoming counts on the Home Picker", async () => {
  const phone = await createPhoneWithCarTask();
  await phone.car.createRecord('tasks', { title: 'Rotate tires', due: '2020-01-01' });
  await renderApp(phone);

  await pressButton(/switch home or car/);

  await screen.findByText('1 overdue');
  expect(screen.getByRole('button', { name: 'Outback' })).toHaveTextContent(
    /1 overdue.*1 upcoming/,
  );
  expect(screen.getByRole('button', { name: 'Maple Street' })).toHaveTextContent(/Nothing due/);
});

describe('the Reminders screen', () => {
  it('moves the reminders to the chosen hour', async () => {
    const phone = await createPhoneWithCarTask();
    await renderApp(phone);
    await openSettings();
    await pressButton('Reminders');
    await pressButton(/^Time of day/);

    await pressRadio('6:00 PM');

    expect(new Date((await waitForReminder(phone)).triggerAtMs).getHours()).toBe(18);
  });

  it('cancels the reminders when they are turned off', async () => {
    const phone = await createPhoneWithCarTask();
    await renderApp(phone);
    await waitForReminder(phone);
    await openSettings();
    await pressButton(/^Reminders/);

    await fireEventAsync(screen.getByLabelText('Remind me'), 'valueChange', false);

    expect(phone.services.notifications.pending).toEqual([]);
  });

  it("shows the denied state, which leads to the phone's settings", async () => {
    const phone = await createPhoneWithCarTask();
    phone.services.notifications.promptResult = 'blocked';
    await renderApp(phone);
    await openSettings();
    await pressButton('Not allowed');

    await pressButton('Open phone settings');

    expect(phone.services.links.openAppSettings).toHaveBeenCalled();
  });
});

describe('a tap on a reminder', () => {
  it('opens its task in another home from a cold start', async () => {
    const phone = await createPhoneWithCarTask();
    await renderApp(phone);
    const reminder = await waitForReminder(phone);
    await screen.unmountAsync();

    phone.services.notifications.tapNotification(reminder);
    await renderApp(phone);

    expect(await screen.findByText('Use 0W-20')).toBeOnTheScreen();
  });

  it("opens its home's task list when it has several tasks", async () => {
    const phone = await createPhoneWithCarTask();
    await phone.car.createRecord('tasks', { title: 'Rotate tires', due: TOMORROW });
    await renderApp(phone);

    await tapReminder(phone);

    expect(await screen.findByRole('tab', { name: 'Open 2' })).toBeOnTheScreen();
  });

  it('opens one list for several homes, to which Back returns', async () => {
    const phone = await createPhoneWithCarTask();
    await phone.home.createRecord('items', { name: 'Furnace', warrantyEnd: addDays(TOMORROW, 30) });
    await renderApp(phone);

    await tapReminder(phone);
    await pressButton(/^Change oil/);
    await screen.findByText('Use 0W-20');
    await pressButton('Back');

    expect(await screen.findByText(/^Warranty ends .* Maple Street/)).toBeOnTheScreen();
  });

  it('asks before a home switch discards a form', async () => {
    const phone = await createPhoneWithCarTask();
    await renderApp(phone);
    await pressButton('Add task');
    await fillField('Title', 'Unsaved');

    await tapReminder(phone);
    await pressButton('Discard');

    expect(await screen.findByText('Use 0W-20')).toBeOnTheScreen();
  });
});
