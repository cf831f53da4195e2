import {
  fillField,
  openPicker,
  openTab,
  pressButton,
  pressRadio,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openItemList(...itemFields) {
  const phone = await createPhoneWithHome();
  const itemIds = await Promise.all(
    itemFields.map((fields) => phone.home.createRecord('items', fields)),
  );
  await renderApp(phone);
  await openTab('Items');
  return { ...phone, itemIds };
}

it('acceptance 10: an offline rename shows the banner and syncs after reconnecting', async () => {
  const phone = await openItemList({ name: 'Furnace' });
  await pressButton(/Furnace/);
  await setOnline(phone, false);
  await pressButton('Edit item');
  await fillField('Name', 'Gas furnace');
  await pressButton('Save item');
  expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();

  await setOnline(phone, true);

  await waitForServerRecords(phone.home, 'items', [{ name: 'Gas furnace' }]);
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});

it('keeps a serial number that another phone added while the form was open', async () => {
  const phone = await openItemList({ name: 'Furnace' });
  await pressButton(/Furnace/);
  await pressButton('Edit item');
  await act(() => phone.home.updateRecord('items', phone.itemIds[0], { serial: '000731' }));

  await fillField('Name', 'Gas furnace');
  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ name: 'Gas furnace', serial: '000731' }]);
});

it('saves specs from label and value rows', async () => {
  const phone = await openItemList({ name: 'Furnace' });
  await pressButton(/Furnace/);
  await pressButton('Edit item');
  await pressButton('Add spec');
  await fillField('Spec 1 label', 'Filter size');
  await fillField('Spec 1 value', '16x25x1');

  await pressButton('Save item');

  await waitForServerRecords(phone.home, 'items', [{ specs: { 'Filter size': '16x25x1' } }]);
});

it('creates one item when Save is tapped twice', async () => {
  const phone = await openItemList();
  await pressButton('Add item');
  await fillField('Name', 'Piano');
  const saveButton = screen.getByRole('button', { name: 'Save item' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitForServerRecords(phone.home, 'items', [{ name: 'Piano' }]);
});

it('finds an item by a spec', async () => {
  await openItemList(
    { name: 'Sofa' },
    { name: "Échangeur d'air", specs: { filter_size: '16x25x1' } },
  );

  await fillField('Search items', '16x25');

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
  expect(screen.getByText("Échangeur d'air")).toBeOnTheScreen();
});

it('totals the items of the selected category', async () => {
  await openItemList(
    { name: 'Sofa', category: 'furniture', purchasePriceCents: 189_000 },
    { name: 'Furnace', category: 'system', purchasePriceCents: 485_000 },
  );

  await pressRadio('Systems');

  expect(await screen.findByText('$4,850')).toBeOnTheScreen();
});

it('opens the reorder link', async () => {
  const phone = await openItemList({
    name: 'Air filter',
    reorderUrl: 'https://example.com/filter',
  });
  await pressButton(/Air filter/);

  await pressButton(/^Reorder/);

  expect(phone.services.links.openUrl).toHaveBeenCalledWith('https://example.com/filter');
});

it('restores a deleted item with Undo', async () => {
  await openItemList({ name: 'Piano' });
  await pressButton(/Piano/);
  await pressButton('Delete item');
  await screen.findByText('No items yet');

  await pressButton('Undo');

  expect(await screen.findByText('Piano')).toBeOnTheScreen();
});

it('says so when another member deletes the open item', async () => {
  const phone = await openItemList({ name: 'Piano' });
  await pressButton(/Piano/);

  await act(() => phone.home.deleteRecord('items', phone.itemIds[0]));

  expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
});

it('lists a part cycle under Not synced with its reason', async () => {
  const phone = await openItemList({ name: 'Pump' }, { name: 'Motor' });
  const [pumpId, motorId] = phone.itemIds;
  await pressButton(/Pump/);
  await setOnline(phone, false);
  await pressButton('Edit item');
  await openPicker('Part of');
  await pressRadio('Motor');
  await pressButton('Save item');
  await act(() => phone.home.updateRecord('items', motorId, { parentItemId: pumpId }));

  await setOnline(phone, true);
  await pressButton('Review');

  expect(
    await screen.findByText('An item can’t be a part of one of its own parts.'),
  ).toBeOnTheScreen();
});

it('keeps the form open with a message when storage is full', async () => {
  const phone = await openItemList();
  await pressButton('Add item');
  await fillField('Name', 'Piano');
  phone.device.storage.isFull = true;

  await pressButton('Save item');

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Piano');
});

it('returns from the recovery screen to the saved records after a render error', async () => {
  const phone = await createPhoneWithHome();
  await phone.home.createRecord('items', { name: 'Piano' });
  phone.services.DatePicker = () => {
    throw new Error('DatePicker failed to render');
  };
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(phone);
  await openTab('Items');
  await pressButton('Add item');
  await openPicker('Bought');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleSpy.mockRestore();

  await pressButton('Try again');
  await openTab('Items');

  expect(await screen.findByText('Piano')).toBeOnTheScreen();
});

it('prompts for the details of an item until it has one', async () => {
  await openItemList({ name: 'Furnace' });
  await pressButton(/Furnace/);

  await pressButton('Add model, serial or price');
  await fillField('Model', '59SC5');
  await pressButton('Save item');

  await screen.findByText('59SC5');
  expect(screen.queryByText('Add model, serial or price')).not.toBeOnTheScreen();
});

it('fills the price and purchase date from the oldest receipt', async () => {
  const { home, itemIds } = await openItemList({ name: 'Furnace' });
  const receipt = { title: 'Dane Heating', type: 'receipt', itemId: itemIds[0] };
  await home.createRecord('documents', { ...receipt, docDate: '2025-03-02', amountCents: 14_900 });
  await home.createRecord('documents', { ...receipt, docDate: '2019-10-05', amountCents: 420_000 });
  await pressButton(/Furnace/);
  await pressButton('Edit item');

  await pressButton('Use its $4,200.00 receipt');
  await pressButton('Save item');

  await waitForServerRecords(home, 'items', [
    { purchaseDate: '2019-10-05', purchasePriceCents: 420_000 },
  ]);
});
