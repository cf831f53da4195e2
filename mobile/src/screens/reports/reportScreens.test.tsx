import {
  openTab,
  pressButton,
  pressRadio,
  pressSegment,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { MAX_CSV_BYTES } from '@gable/domain';
import { describe, expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

async function openReports(phone) {
  await renderApp(phone);
  await openTab('More');
  await pressButton(/Reports/);
}

async function expectSharedFile(phone, name, mimeType) {
  await waitFor(() =>
    expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name }),
      mimeType,
    ),
  );
}

/** Starts an import from the empty Items list. */
async function pickCsv(bytes, byteCount = bytes.length) {
  const phone = await createPhoneWithHome();
  const file = {
    name: 'Records.csv',
    byteCount,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
  phone.services.documentPicker.pickFile.mockResolvedValueOnce(file);
  await renderApp(phone);
  await openTab('Items');
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a CSV file');
  return { phone, file };
}

describe('reports', () => {
  it('shares the report of the chosen year', async () => {
    const phone = await createPhoneWithHome();
    await phone.home.createRecord('expenses', { date: '2021-03-02', amountCents: 8450 });
    await openReports(phone);

    await pressButton(/Tax year/);
    await pressButton('2021');

    await expectSharedFile(phone, 'Tax year 2021 - Maple Street.pdf', 'application/pdf');
  });

  it('says that the export needs a connection', async () => {
    const phone = await createPhoneWithHome();
    await openReports(phone);
    await setOnline(phone, false);

    await pressButton(/Export everything/);

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('shares the export on Retry after reconnecting', async () => {
    const phone = await createPhoneWithHome();
    await openReports(phone);
    await setOnline(phone, false);

    await pressButton(/Export everything/);
    await screen.findByText('You’re offline. This needs a connection.');
    await setOnline(phone, true);
    await pressButton('Retry');

    await expectSharedFile(phone, expect.stringMatching(/Maple Street\.zip$/), 'application/zip');
  });
});

describe('import', () => {
  it('saves nothing before the confirmation', async () => {
    const { phone } = await pickCsv(Buffer.from('Name\nFurnace'));

    await pressButton('Preview');

    await screen.findByText('Review import');
    expect(await phone.home.fetchRecords('items')).toEqual([]);
  });

  it('saves a corrected column', async () => {
    const { phone } = await pickCsv(Buffer.from('Name,Sticker\nFurnace,000731'));

    await pressButton(/Sticker/);
    await pressRadio('Serial number');
    await pressButton('Preview');
    await pressButton('Import 1 item');

    await screen.findByText('Imported 1 item');
    await waitForServerRecords(phone.home, 'items', [{ name: 'Furnace', serial: '000731' }]);
  });

  it('needs the order of ambiguous dates before the preview', async () => {
    await pickCsv(Buffer.from('Date,Vendor,Amount\n03/02/2025,Ace,5'));
    expect(await screen.findByRole('button', { name: 'Preview' })).toBeDisabled();

    await pressRadio(/Day first/);
    await pressButton('Preview');

    expect(await screen.findByText('Line 2 · Feb 3, 2025')).toBeOnTheScreen();
  });

  it('lists a bad row with its line', async () => {
    await pickCsv(Buffer.from('Date,Vendor,Amount\n2025-03-02,Ace,5\n2025-03-02,Ortiz,abc'));

    await pressButton('Preview');
    await pressSegment('Problems 1');

    expect(await screen.findByText('Line 3 · Ortiz')).toBeOnTheScreen();
  });

  it('keeps the columns when going back from the preview', async () => {
    await pickCsv(Buffer.from('Name,Sticker\nFurnace,000731'));
    await pressButton(/Sticker/);
    await pressRadio('Model');
    await pressButton('Preview');
    await screen.findByText('Review import');

    await pressButton('Back');

    expect(await screen.findByText('2 of 2 matched')).toBeOnTheScreen();
  });

  it('returns to the columns with the reason when the phone cannot save', async () => {
    const { phone } = await pickCsv(Buffer.from('Name\nFurnace'));
    await pressButton('Preview');
    await screen.findByText('Review import');
    jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Import 1 item');

    await screen.findByText(/Couldn’t save on this phone/);
    expect(screen.getByText('Match columns')).toBeOnTheScreen();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await pickCsv(Buffer.from('Name\nÉchelle', 'latin1'));

    expect(await screen.findByText(/Save As > “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const { file } = await pickCsv(Buffer.from(''), MAX_CSV_BYTES + 1);

    await screen.findByText(/A file can be up to 5 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
