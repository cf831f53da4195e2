import { runIdleCallbacks } from '@gable/dev/testing/jest/idleCallbacks';
import { fillField, openTab, pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function renderDashboard() {
  await renderApp(await createPhoneWithHome());
  await screen.findByText('Nothing due this week');
}

it('mounts the other tabs, hidden, when the app is idle', async () => {
  await renderDashboard();

  await runIdleCallbacks();

  for (const text of ['No items yet', 'No open tasks', 'No documents yet', 'Sign out']) {
    expect(screen.getByText(text, { includeHiddenElements: true })).not.toBeVisible();
  }
});

it('leaves a form open when the tabs mount behind it', async () => {
  await renderDashboard();
  await pressButton('Add task');
  await fillField('Title', 'Clean gutters');

  await runIdleCallbacks();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Clean gutters');
});

it('shows a record that was saved after its tab mounted', async () => {
  await renderDashboard();
  await runIdleCallbacks();
  await pressButton('Add task');
  await fillField('Title', 'Clean gutters');
  await pressButton('Save task');

  await openTab('Tasks');

  expect(screen.getByRole('button', { name: 'Complete Clean gutters' })).toBeOnTheScreen();
});
