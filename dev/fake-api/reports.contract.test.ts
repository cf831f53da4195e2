import { REPORT_NAMES } from '@gable/domain';
import { describe, expect, it } from 'vitest';

import { downloadBytes } from '../testing/downloadBytes';
import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();

describe.each(transports)('%s', async (_name, transport) => {
  const { user, home } = await createOwnerWithHome(transport);

  it.each(REPORT_NAMES)('sends the %s report as a PDF', async (name) => {
    const bytes = await downloadBytes(user.api, `/homes/${home.id}/reports/${name}`, {
      year: '2025',
    });

    expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('sends the export as a ZIP', async () => {
    const bytes = await downloadBytes(user.api, `/homes/${home.id}/export`);

    expect(bytes.toString('latin1', 0, 4)).toBe('PK\x03\x04');
  });

  it.each([{}, { year: '' }, { year: 'last' }, { year: '999' }, { year: '10000' }])(
    'refuses a tax year for the query %j',
    async (query) => {
      await expect(
        downloadBytes(user.api, `/homes/${home.id}/reports/tax-year`, query),
      ).rejects.toMatchObject({ status: 400, fieldErrors: { year: 'Enter a year, like 2025.' } });
    },
  );

  it('hides the export from a non-member', async () => {
    const nonMember = await TestUser.signUp(transport);

    await expect(downloadBytes(nonMember.api, `/homes/${home.id}/export`)).rejects.toMatchObject({
      status: 404,
    });
  });
});
