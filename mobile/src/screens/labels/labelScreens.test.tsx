import {
  fillField,
  openTab,
  pressButton,
  pressRadio,
  pressSegment,
} from '@gable/dev/testing/jest/interactions';
import {
  createPhone,
  createPhoneWithHome,
  renderApp,
  setOnline,
} from '@gable/dev/testing/jest/renderApp';
import { CAR_FIELDS, createOwnerWithHome, TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { buildItemAppLink } from '@gable/domain';
import { describe, expect, it } from '@jest/globals';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const FURNACE = { name: 'Furnace', serial: '1219A48210' };

async function waitForSharedSheet(phone) {
  await waitFor(() => expect(phone.services.sharing.shareFile).toHaveBeenCalled());
  return phone.device.sentRequests.find(({ path }) => path.endsWith('/labels')).body;
}

describe('the QR labels screen', () => {
  it('shares a sheet of the chosen items and tasks', async () => {
    const phone = await createPhoneWithHome();
    const itemId = await phone.home.createRecord('items', FURNACE);
    await phone.home.createRecord('items', { name: 'Dishwasher' });
    const taskId = await phone.home.createRecord('tasks', { title: 'Replace filter' });
    await renderApp(phone);
    await openTab('More');
    await pressButton('QR labels');
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Furnace' }));
    await pressSegment('Tasks');
    await pressButton('Select all');
    await pressButton('Start at label 1');
    await pressRadio('Label 5 · row 2, column 2');

    await pressButton('Share PDF');

    expect(await waitForSharedSheet(phone)).toEqual({
      itemIds: [itemId],
      taskIds: [taskId],
      usedLabelCount: 4,
    });
  });

  async function openFromItem() {
    const phone = await createPhoneWithHome();
    const itemId = await phone.home.createRecord('items', FURNACE);
    await renderApp(phone);
    await openTab('Items');
    await pressButton(/^Furnace/);
    await pressButton('Print QR label');
    return { phone, itemId };
  }

  it('starts with the item that it was opened from', async () => {
    const { phone, itemId } = await openFromItem();

    await pressButton('Share PDF');

    expect(await waitForSharedSheet(phone)).toMatchObject({ itemIds: [itemId] });
  });

  it('says that the PDF needs a connection', async () => {
    const { phone } = await openFromItem();
    await setOnline(phone, false);

    await pressButton('Share PDF');

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });
});

describe("an item's link", () => {
  it('opens the item in another home from a cold start, offline', async () => {
    const phone = await createPhoneWithHome();
    const car = await phone.user.createHome(CAR_FIELDS);
    const itemId = await car.createRecord('items', { name: 'Battery', serial: 'B-7731' });
    await renderApp(phone);
    await pressButton(/switch home or car/);
    await waitFor(() => expect(screen.getAllByText('Nothing due')).toHaveLength(2));
    await screen.unmountAsync();
    phone.device.setOnline(false);

    phone.services.links.getInitialUrl.mockResolvedValue(buildItemAppLink(itemId));
    await renderApp(phone);

    expect(await screen.findByText('B-7731')).toBeOnTheScreen();
  });

  it('opens the item after sign-in', async () => {
    const phone = createPhone();
    const { user, home } = await createOwnerWithHome(phone.api);
    const itemId = await home.createRecord('items', FURNACE);
    await renderApp(phone);

    await phone.services.links.receiveUrl(buildItemAppLink(itemId));
    await fillField('Email', user.profile.email);
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText(FURNACE.serial)).toBeOnTheScreen();
  });

  it('tells a non-member why it does not open', async () => {
    const phone = await createPhoneWithHome();
    const { home: otherHome } = await createOwnerWithHome(phone.api);
    const itemId = await otherHome.createRecord('items', FURNACE);
    await renderApp(phone);

    await phone.services.links.receiveUrl(buildItemAppLink(itemId));

    expect(await screen.findByText('This item isn’t in your homes')).toBeOnTheScreen();
  });

  it('waits for a connection when the item is not on the phone yet', async () => {
    const phone = await createPhoneWithHome();
    await renderApp(phone);
    await screen.findByText('Nothing due this week');
    await setOnline(phone, false);
    const itemId = await phone.home.createRecord('items', FURNACE);
    await phone.services.links.receiveUrl(buildItemAppLink(itemId));
    await screen.findByText('Couldn’t look up this label');

    await setOnline(phone, true);

    expect(await screen.findByText(FURNACE.serial)).toBeOnTheScreen();
  });
});
