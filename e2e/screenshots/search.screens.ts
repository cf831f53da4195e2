import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('search', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  const fieldLabel = `Search ${house.name}`;
  await phone.signIn(user, house.name);
  await phone.pressButton('Search');
  await captureScreen(phone, 'search-empty');
  await phone.fillField(fieldLabel, 'filter');
  await captureScreen(phone, 'search-results');
  await phone.fillField(fieldLabel, 'heat');
  await captureScreen(phone, 'search-groups');
  await phone.fillField(fieldLabel, 'trampoline');
  await captureScreen(phone, 'search-no-results');
});
