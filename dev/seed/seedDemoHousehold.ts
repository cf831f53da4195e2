import { type HomeCreateFields, toCalendarDate } from '@gable/domain';
import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';

import { buildCivic, buildOutback } from './cars';
import { buildHouse } from './house';
import { seedMembers } from './members';
import { SeedBuilder } from './SeedBuilder';
import { buildTriplex } from './triplex';
import { uploadSeedPages } from './uploadSeedPages';
import { createConfirmedUser } from '../testing/households';
import type { TestHome } from '../testing/TestHome';
import type { TestUser } from '../testing/TestUser';

export const DEMO_EMAIL = 'alex@example.com';

interface DemoHousehold {
  user: TestUser;
  house: TestHome;
  triplex: TestHome;
  outback: TestHome;
  civic: TestHome;
}

async function seedHome(
  owner: TestUser,
  buildHome: (seed: SeedBuilder) => HomeCreateFields,
): Promise<TestHome> {
  const seed = new SeedBuilder(toCalendarDate(new Date()));
  const home = await owner.createHome(buildHome(seed));
  await home.saveEdits(seed.edits);
  await uploadSeedPages(home, seed);
  return home;
}

/** Creates the demo household through the API. Without `email` the address is random. */
export async function seedDemoHousehold(
  transport: ApiTransport,
  email?: string,
): Promise<DemoHousehold> {
  const user = await createConfirmedUser(transport, { email });
  const house = await seedHome(user, buildHouse);
  await seedMembers(transport, user, house);
  return {
    user,
    house,
    triplex: await seedHome(user, buildTriplex),
    outback: await seedHome(user, buildOutback),
    civic: await seedHome(user, buildCivic),
  };
}
