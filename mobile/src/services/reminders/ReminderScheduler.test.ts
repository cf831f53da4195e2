import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { MemoryNotifications } from '@gable/dev/stand-ins/MemoryNotifications';
import { launchApp } from '@gable/dev/testing/launchApp';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { CAR_FIELDS, createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { addDays, buildCreateEdit, buildUpdateEdit, toCalendarDate } from '@gable/domain';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ReminderScheduler } from './ReminderScheduler';

const TOMORROW = addDays(toCalendarDate(new Date()), 1);
const NEXT_WEEK = addDays(TOMORROW, 6);
const POLL_OPTIONS = { timeout: 10_000 };

async function launchScheduler(device, notifications) {
  const app = await launchApp(device);
  const scheduler = new ReminderScheduler({ ...device.services, notifications });
  onTestFinished(scheduler.subscribeToSession(app.sessionManager.store));
  await app.account.syncLoop.refreshAll();
  return { ...app, scheduler, flushUpdates: () => scheduler.saveSettings({}) };
}

async function setUpPhone() {
  const api = new FakeApi();
  const { user, home } = await createOwnerWithHome(api);
  const device = new TestDevice(api);
  await device.storeSession(user, home.id);
  const notifications = new MemoryNotifications();
  const app = await launchScheduler(device, notifications);

  async function saveTask(fields) {
    const taskId = randomUUID();
    await app.account.editor.saveEdits(home.id, [buildCreateEdit('tasks', taskId, fields)]);
    return taskId;
  }

  function waitForTitles(expectedTitles) {
    return expect
      .poll(() => notifications.pending.map(({ title }) => title).sort(), POLL_OPTIONS)
      .toEqual(expectedTitles);
  }

  return { ...app, api, user, home, device, notifications, saveTask, waitForTitles };
}

/** A phone with one pending reminder, "Mow", for tomorrow. */
async function setUpScheduledPhone() {
  const phone = await setUpPhone();
  const taskId = await phone.saveTask({ title: 'Mow', due: TOMORROW });
  await phone.flushUpdates();
  await phone.waitForTitles(['Mow']);
  return { ...phone, taskId };
}

afterEach(() => vi.useRealTimers());

describe('the schedule', () => {
  it('follows an offline edit', async () => {
    const phone = await setUpScheduledPhone();
    phone.device.setOnline(false);

    await phone.account.editor.saveEdits(phone.home.id, [
      buildUpdateEdit('tasks', phone.taskId, { title: 'Rake' }),
    ]);

    await phone.waitForTitles(['Rake']);
  });

  it('follows the sync of a home that is not open', async () => {
    const phone = await setUpScheduledPhone();
    const car = await phone.user.createHome(CAR_FIELDS);
    await car.createRecord('tasks', { title: 'Change oil', due: NEXT_WEEK });

    await phone.account.syncLoop.refreshAll();

    await phone.waitForTitles(['Change oil', 'Mow']);
  });

  it('does not hold back a save', async () => {
    const phone = await setUpScheduledPhone();
    vi.spyOn(phone.notifications, 'getPermission').mockReturnValue(new Promise(() => {}));
    phone.scheduler.setForeground(false);

    await expect(phone.saveTask({ title: 'Rake', due: NEXT_WEEK })).resolves.toBeTypeOf('string');
  });

  it('schedules only the days that changed', async () => {
    const phone = await setUpScheduledPhone();
    const scheduleNotification = vi.spyOn(phone.notifications, 'scheduleNotification');

    await phone.saveTask({ title: 'Rake', due: NEXT_WEEK });
    await phone.flushUpdates();

    expect(scheduleNotification.mock.calls).toMatchObject([[{ title: 'Rake' }]]);
  });

  it('skips today once its hour has passed', async () => {
    vi.setSystemTime(new Date(2025, 2, 1, 9, 1));
    const phone = await setUpPhone();

    await phone.saveTask({ title: 'Mow', due: '2025-03-01' });
    await phone.saveTask({ title: 'Rake', due: '2025-03-02' });

    await phone.waitForTitles(['Rake']);
  });

  it('is cleared on sign-out, with the delivered notifications', async () => {
    const phone = await setUpScheduledPhone();
    await phone.saveTask({ title: 'Rake', due: NEXT_WEEK });
    await phone.flushUpdates();
    phone.notifications.deliverNext();

    await phone.sessionManager.signOut();
    await phone.flushUpdates();

    expect(phone.notifications).toMatchObject({ pending: [], delivered: [] });
  });

  it('is cleared when the server ends the session', async () => {
    const phone = await setUpScheduledPhone();
    await phone.user.sendRequest('POST', '/auth/logout');

    await phone.account.syncLoop.refreshAll();

    await phone.waitForTitles([]);
  });

  it('drops a home when access to it is lost', async () => {
    const phone = await setUpScheduledPhone();
    await phone.saveTask({ title: 'Rake', due: NEXT_WEEK });
    await phone.flushUpdates();
    phone.notifications.deliverNext();

    phone.api.state.homes.delete(phone.home.id);
    await phone.account.syncLoop.refreshAll();

    await phone.waitForTitles([]);
    expect(phone.notifications.delivered).toEqual([]);
  });

  it('survives a restart unchanged, at the chosen hour', async () => {
    const phone = await setUpScheduledPhone();
    await phone.scheduler.saveSettings({ hour: 18 });
    const cancelNotification = vi.spyOn(phone.notifications, 'cancelNotification');

    await phone.sessionManager.suspendSession();
    const restartedApp = await launchScheduler(phone.device, phone.notifications);
    await restartedApp.flushUpdates();

    expect(cancelNotification).not.toHaveBeenCalled();
    expect(new Date(phone.notifications.pending[0].triggerAtMs).getHours()).toBe(18);
  });
});

describe('the permission', () => {
  it('is not requested for an undated task', async () => {
    const phone = await setUpPhone();

    await phone.saveTask({ title: 'Mow' });
    await phone.flushUpdates();

    expect(phone.notifications.promptCount).toBe(0);
  });

  it('is requested when the first dated task arrives by sync', async () => {
    const phone = await setUpPhone();

    await phone.home.createRecord('tasks', { title: 'Mow', due: '2020-01-01' });

    await expect.poll(() => phone.notifications.promptCount, POLL_OPTIONS).toBe(1);
  });

  it('is requested once, although Android would prompt again', async () => {
    const phone = await setUpPhone();
    phone.notifications.promptResult = 'requestable';

    for (const due of [TOMORROW, NEXT_WEEK]) {
      await phone.saveTask({ title: 'Mow', due });
      await phone.flushUpdates();
    }

    expect(phone.notifications).toMatchObject({ promptCount: 1, pending: [] });
  });

  it("is read again after the user returns from the phone's settings", async () => {
    const phone = await setUpPhone();
    phone.notifications.permission = 'blocked';
    await phone.saveTask({ title: 'Mow', due: TOMORROW });
    await phone.account.syncLoop.refreshAll();
    phone.scheduler.setForeground(false);
    await phone.flushUpdates();

    phone.notifications.permission = 'granted';
    phone.scheduler.setForeground(true);

    await phone.waitForTitles(['Mow']);
  });
});
