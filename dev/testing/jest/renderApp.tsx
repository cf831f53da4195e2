import { App } from '@gable/mobile/src/App';
import { jest } from '@jest/globals';
import { act, renderAsync } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createFakeLinks } from './fakeLinks';
import { createFakeScanServices } from './fakeScanServices';
import { FakeApi } from '../../fake-api/FakeApi';
import { FakeBilling } from '../../stand-ins/FakeBilling';
import { MemoryNotifications } from '../../stand-ins/MemoryNotifications';
import { TestDevice } from '../TestDevice';
import { createOwnerWithHome, HOUSE_FIELDS, TestUser } from '../TestUser';

function DatePickerStandIn({ onConfirm }) {
  return <TextInput aria-label="Selected date" onChangeText={onConfirm} />;
}

/** A signed-out phone that talks to the fake API. */
export function createPhone(api = new FakeApi()) {
  const device = new TestDevice(api);
  const billing = new FakeBilling();
  const services = {
    ...device.services,
    haptics: { signalSuccess: jest.fn(async () => {}) },
    links: createFakeLinks(),
    notifications: new MemoryNotifications(),
    documentPicker: { pickFile: jest.fn(async () => null) },
    sharing: { shareFile: jest.fn(async () => {}), shareLink: jest.fn(async () => {}) },
    ...createFakeScanServices(device.services),
    createBilling: billing.createService,
    hideSplashScreen: jest.fn(),
    DatePicker: DatePickerStandIn,
  };
  return { api, billing, device, services };
}

/** A phone signed in to a new account that has no home. */
export async function createSignedInPhone() {
  const phone = createPhone();
  const user = await TestUser.signUp(phone.api);
  await phone.device.storeSession(user);
  return { ...phone, user };
}

/** A signed-in phone that opens on an empty home. Add records through `home` before rendering. */
export async function createPhoneWithHome(homeFields = HOUSE_FIELDS) {
  const phone = createPhone();
  const { user, home } = await createOwnerWithHome(phone.api, homeFields);
  await phone.device.storeSession(user, home.id);
  return { ...phone, user, home };
}

export async function renderApp(phone) {
  await renderAsync(<App services={phone.services} />);
}

export function setOnline(phone, isOnline) {
  return act(async () => phone.device.setOnline(isOnline));
}
