import {
  fillField,
  openPicker,
  openTab,
  pressButton,
  pressRadio,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { HOUSE_FIELDS } from '@gable/dev/testing/TestUser';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

const CONTRACTOR_FIELDS = {
  name: 'Dane Heating',
  trade: 'Heating and cooling',
  phone: '(608) 555-0142',
  email: 'service@dane.example',
};

async function createPhoneWithContractor() {
  const phone = await createPhoneWithHome();
  return {
    ...phone,
    contractorId: await phone.home.createRecord('contractors', CONTRACTOR_FIELDS),
  };
}

async function openContractorList(phone) {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/Contractors/);
}

it.each([
  ['Call', 'tel:6085550142'],
  ['Text', 'sms:6085550142'],
  ['Email', 'mailto:service@dane.example'],
])('%s on the detail opens %s', async (label, expectedUrl) => {
  const phone = await createPhoneWithContractor();
  await openContractorList(phone);
  await pressButton(/Heating and cooling/);

  await pressButton(label);

  expect(phone.services.links.openUrl.mock.calls.flat()).toEqual([expectedUrl]);
});

it('totals the linked expenses and not the cost of jobs', async () => {
  const phone = await createPhoneWithContractor();
  const fields = { contractorId: phone.contractorId, date: '2025-03-02' };
  await phone.home.createRecord('serviceEvents', {
    ...fields,
    description: 'Tune-up',
    costCents: 14_900,
  });
  await phone.home.createRecord('expenses', { ...fields, amountCents: 14_900 });
  await phone.home.createRecord('expenses', { ...fields, amountCents: 28_500 });
  await phone.home.createRecord('expenses', { ...fields, amountCents: 100, contractorId: null });
  await openContractorList(phone);

  await pressButton(/Heating and cooling/);

  expect(await screen.findByText('Tune-up')).toBeOnTheScreen();
  expect(screen.getByText('$434.00')).toBeOnTheScreen();
});

it('copies a contractor from another home', async () => {
  const phone = await createPhoneWithHome();
  const cabin = await phone.user.createHome({ ...HOUSE_FIELDS, name: 'Lake cabin' });
  await cabin.createRecord('contractors', CONTRACTOR_FIELDS);
  await openContractorList(phone);
  await pressButton('Add contractor');

  await pressButton('Copy from another home');
  await pressRadio(/Lake cabin/);
  await pressButton('Save contractor');

  await waitForServerRecords(phone.home, 'contractors', [CONTRACTOR_FIELDS]);
});

it('links a task to a picked contractor', async () => {
  const phone = await createPhoneWithContractor();
  await renderApp(phone);
  await pressButton('Add task');
  await fillField('Title', 'Book a tune-up');

  await openPicker('Contractor');
  await pressRadio(/Dane Heating/);
  await pressButton('Save task');

  await waitForServerRecords(phone.home, 'tasks', [{ contractorId: phone.contractorId }]);
});
