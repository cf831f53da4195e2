import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pickCsv } from '../support/pickCsv';

const EXPENSES_CSV = `Date,Paid to,Category,Amount,Contractor,Check no.
03/02/2025,Dane Heating,Repairs,418.75,Dane Heating,1042
04/05/2025,Côté Roofing,Capital improvement,"12,400.00",Côté Roofing,1043
01/01/2025,City Treasurer,Property tax,3120.00,,1044
06/07/2025,Northside Hardware,Maintenance,about 80,,
`;

test('reports', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('More');
  await phone.pressRow('Reports and export');
  await captureScreen(phone, 'reports');
  await phone.pressRow('Tax year');
  await captureScreen(phone, 'reports-year');
  await phone.pressDialogButton('Close');
  await phone.page.route('**/export', () => {});
  await phone.pressRow('Export everything');
  await captureScreen(phone, 'reports-progress');
  await phone.pressDialogButton('Cancel');
  await phone.setOnline(false);
  await phone.pressRow('Inventory');
  await captureScreen(phone, 'reports-offline');
});

test('import', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('expenses', {
    date: '2025-01-01',
    vendor: 'City Treasurer',
    category: 'tax',
    amountCents: 312_000,
  });
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
  await phone.pressButton('Import a spreadsheet');
  await captureScreen(phone, 'import-file');
  await pickCsv(phone, { name: 'Items.csv', buffer: Buffer.from('Name\nÉchelle', 'latin1') });
  await captureScreen(phone, 'import-file-error');
  await pickCsv(phone, { name: 'House expenses.csv', buffer: Buffer.from(EXPENSES_CSV) });
  await captureScreen(phone, 'import-columns');
  await phone.pressRadio(/Month first/);
  await phone.pressRow('Paid to');
  await captureScreen(phone, 'import-field');
  await phone.pressDialogButton('Close');
  await phone.pressButton('Preview');
  await captureScreen(phone, 'import-preview');
  await phone.pressSegment('In Gable 1');
  await captureScreen(phone, 'import-preview-existing');
  await phone.pressSegment('Problems 1');
  await captureScreen(phone, 'import-preview-problems');
});
