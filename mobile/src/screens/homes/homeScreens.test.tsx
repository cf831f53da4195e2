import {
  fillField,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from '@gable/dev/testing/jest/interactions';
import {
  createPhoneWithHome,
  createSignedInPhone,
  renderApp,
} from '@gable/dev/testing/jest/renderApp';
import { CAR_FIELDS } from '@gable/dev/testing/TestUser';
import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function openNewHomeForm(buttonName, homeName) {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressButton(buttonName);
  await fillField('Name', homeName);
  return phone;
}

function getServerHome(phone) {
  return [...phone.api.state.homes.values()][0];
}

it('acceptance 1: a first home needs a valid ZIP code and opens an empty Dashboard', async () => {
  await openNewHomeForm('Add property', 'Maple Street');
  await fillField('Street', '48 Maple St');
  await selectOption('State', 'WI');
  await fillField('ZIP code', '1234');
  await pressButton('Save property');
  expect(await screen.findByText('Enter 5 digits, like 53703, or ZIP+4.')).toBeOnTheScreen();

  await fillField('ZIP code', '12345');
  await pressButton('Save property');

  expect(await screen.findByText('Nothing due this week')).toBeOnTheScreen();
  expect(screen.getByText('48 Maple St, WI')).toBeOnTheScreen();
});

it('masks a Canadian postal code', async () => {
  await openNewHomeForm('Add property', 'Triplex');
  await selectOption('Country', 'CA');

  await fillField('Postal code', 'h2j3v6');

  expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('H2J 3V6');
});

it('saves the units of a multifamily property', async () => {
  const phone = await openNewHomeForm('Add property', 'Duplex');
  await pressRadio('Multifamily');
  await pressButton('Add unit');
  await pressButton('Add unit');
  await fillField('Unit 2 name', 'Upstairs');

  await pressButton('Save property');

  await waitFor(() =>
    expect([...getServerHome(phone).records.units.values()].map((unit) => unit.label)).toEqual([
      'Unit 1',
      'Upstairs',
    ]),
  );
});

it('saves a car with its odometer in kilometers', async () => {
  const phone = await openNewHomeForm('Add car', 'Civic');
  await fillField('Odometer', '118,905');
  await pressRadio('Kilometers');

  await pressButton('Save car');

  await waitFor(() =>
    expect(getServerHome(phone).home).toMatchObject({ odometer: 118_905, odometerUnit: 'km' }),
  );
});

it('asks before discarding a changed form', async () => {
  await openNewHomeForm('Add car', 'Civic');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Civic');
});

it("switches homes from the Dashboard's title", async () => {
  const phone = await createPhoneWithHome();
  const car = await phone.user.createHome(CAR_FIELDS);
  await car.createRecord('items', { name: 'Winter tires' });
  await renderApp(phone);

  await pressButton('Maple Street, switch home or car');
  await pressButton(/Outback/);
  await openTab('Items');

  expect(await screen.findByText('Winter tires')).toBeOnTheScreen();
});
