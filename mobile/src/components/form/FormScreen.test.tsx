import { fillField, pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

/** Presses Save on a new task, whose storage write waits for `finishWrite`. */
async function startSlowSave() {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await pressButton('Add task');
  await fillField('Title', 'Clean gutters');
  let resolveWrite;
  const multiSet = jest
    .spyOn(phone.device.storage, 'multiSet')
    .mockReturnValueOnce(new Promise((resolve) => (resolveWrite = resolve)));
  await pressButton('Save task');
  return { phone, multiSet, finishWrite: () => act(async () => resolveWrite()) };
}

it('shows a slow save as busy', async () => {
  const { finishWrite } = await startSlowSave();

  expect(await screen.findByRole('button', { name: 'Save task', busy: true })).toBeDisabled();
  await finishWrite();
});

it('queues one save for two presses', async () => {
  const { phone, multiSet, finishWrite } = await startSlowSave();

  await pressButton('Save task');
  await finishWrite();

  await waitForServerRecords(phone.home, 'tasks', [{ title: 'Clean gutters' }]);
  expect(multiSet.mock.calls.filter(([[[key]]]) => key.includes('queue'))).toHaveLength(1);
});
