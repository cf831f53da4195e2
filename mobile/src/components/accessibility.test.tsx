import { fillField, openPicker, pressButton } from '@gable/dev/testing/jest/interactions';
import { createPhone, createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { buildItemAppLink } from '@gable/domain';
import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

async function openTaskForm() {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', { name: 'Furnace' });
  await renderApp(phone);
  await pressButton('Add task');
  return { ...phone, itemId };
}

it('hides a screen from screen readers while a sheet covers it', async () => {
  await openTaskForm();

  await openPicker('Item');

  expect(screen.queryByRole('button', { name: 'Save task' })).not.toBeOnTheScreen();
});

it('does not leave a sheet over the screen that a link opens', async () => {
  const phone = await openTaskForm();
  await openPicker('Item');

  await phone.services.links.receiveUrl(buildItemAppLink(phone.itemId));

  expect(await screen.findByRole('button', { name: 'Edit item' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search items')).not.toBeOnTheScreen();
});

it('announces the error of a field', async () => {
  await openTaskForm();

  await pressButton('Save task');

  const alert = await screen.findByRole('alert');
  expect(alert).toHaveTextContent(AccessibilityInfo.announceForAccessibility.mock.lastCall[0], {
    exact: false,
  });
});

it('announces a failed request', async () => {
  await renderApp(createPhone());
  await fillField('Email', 'nobody@example.com');
  await fillField('Password', 'incorrect password');

  await pressButton('Sign in');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/password/),
    ),
  );
});
