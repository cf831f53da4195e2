import { scanPhoto } from '@gable/dev/testing/jest/fakeScanServices';
import { fillField, openTab, pressButton, pressRadio } from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { joinPageTexts, MAX_PAGE_COUNT, MAX_PDF_BYTES } from '@gable/domain';
import { expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

/** A phone whose home has a furnace and a manual. */
async function launchWithManual(tabTitle, pageCount = 2) {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', { name: 'Furnace' });
  const documentId = await phone.home.createRecord('documents', {
    title: 'Owner’s guide',
    type: 'manual',
    ocrText: joinPageTexts(['Échangeur', 'Filters']),
  });
  const pageKeys = [];
  while (pageKeys.length < pageCount) pageKeys.push(await phone.home.addPage(documentId));
  await renderApp(phone);
  await openTab(tabTitle);
  return { phone, itemId, documentId, pageKeys };
}

async function openManualForm(pageCount) {
  const context = await launchWithManual('Docs', pageCount);
  await pressButton(/^Owner’s guide/);
  await pressButton('Edit document');
  return context;
}

function waitForRecord(phone, table, expectedFields) {
  return waitFor(async () =>
    expect(await phone.home.fetchRecords(table)).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

async function pickPdf(phone, byteCount) {
  const uri = phone.device.fileStore.addExternalFile('%PDF-1.7');
  phone.services.documentPicker.pickFile.mockResolvedValue({
    name: 'Flood policy.pdf',
    uri,
    byteCount,
    deleteCopy: () => {},
  });
  await pressButton('Add a PDF');
}

it('finds a document by its text, ignoring accents', async () => {
  const { phone } = await launchWithManual('Docs');
  await phone.home.createRecord('documents', { title: 'Survey' });
  await screen.findByText('Survey');

  await fillField('Search documents', 'echangeur');

  expect(screen.getByText('Owner’s guide')).toBeOnTheScreen();
  expect(screen.queryByText('Survey')).toBeNull();
});

it('shares the page in view', async () => {
  const { phone } = await launchWithManual('Docs');
  await pressButton(/^Owner’s guide/);
  await pressButton('Next page');

  await pressButton('Share page 2');

  await waitFor(() =>
    expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringContaining('2') }),
      'image/jpeg',
    ),
  );
});

it('shares all pages as one PDF', async () => {
  const { phone } = await launchWithManual('Docs');
  await pressButton(/^Owner’s guide/);

  await pressButton('Share all');

  await waitFor(() =>
    expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: expect.stringMatching(/guide\.pdf$/) }),
      'application/pdf',
    ),
  );
});

it('removes a page together with its text', async () => {
  const { phone, pageKeys } = await openManualForm();

  await pressButton(/^Page 1,/);
  await pressButton('Remove page');
  await pressButton('Save document');

  await waitForRecord(phone, 'documents', { pageKeys: [pageKeys[1]], ocrText: 'Filters' });
});

it('inserts a new page between two saved ones', async () => {
  const { phone, pageKeys } = await openManualForm();

  await pressButton('Add page');
  await scanPhoto(phone, ['Wiring']);
  await pressButton(/^Page 3,/);
  await pressButton('Move earlier');
  await pressButton('Save document');

  await waitForRecord(phone, 'documents', {
    pageKeys: [pageKeys[0], expect.any(String), pageKeys[1]],
    ocrText: joinPageTexts(['Échangeur', 'Wiring', 'Filters']),
  });
});

it('keeps a retaken page when its replacement cannot be saved', async () => {
  const { phone } = await openManualForm();
  jest.spyOn(phone.services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(/^Page 1,/);
  await pressButton('Retake page');
  await scanPhoto(phone, []);
  await pressButton('Save document');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

it('retakes a page of a document that has 20', async () => {
  const { phone, pageKeys } = await openManualForm(MAX_PAGE_COUNT);

  await pressButton(/^Page 1,/);
  await pressButton('Retake page');
  await scanPhoto(phone, []);
  await pressButton('Save document');

  await waitForRecord(phone, 'documents', {
    pageKeys: [expect.not.stringMatching(pageKeys[0]), ...pageKeys.slice(1)],
  });
});

it('says that an 11 MB page is too large', async () => {
  const { phone } = await openManualForm();
  const uri = phone.device.fileStore.addExternalFile(
    Buffer.concat([SAMPLE_JPEG], 11 * 1024 * 1024),
  );
  phone.services.imageProcessor.transformImage.mockResolvedValue({
    uri,
    width: 1200,
    height: 1600,
  });

  await pressButton('Add page');
  await scanPhoto(phone, []);
  await pressButton('Save document');

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
});

it('restores a deleted document with Undo', async () => {
  await launchWithManual('Docs');
  await pressButton(/^Owner’s guide/);
  await pressButton('Delete document');
  await screen.findByText('No documents yet');

  await pressButton('Undo');

  expect(await screen.findByText('Owner’s guide')).toBeOnTheScreen();
});

it('attaches an existing document to an item', async () => {
  const { phone, itemId, documentId } = await launchWithManual('Items');
  await pressButton(/^Furnace/);

  await pressButton('Attach a document');
  await pressButton('Choose from Docs');
  await pressRadio(/^Owner’s guide/);

  await waitForRecord(phone, 'documents', { id: documentId, itemId });
});

it('attaches a scan to a paid service without adding a second expense', async () => {
  const { phone, itemId } = await launchWithManual('Items');
  const serviceEventId = await phone.home.createRecord('serviceEvents', {
    description: 'New igniter',
    date: '2025-03-02',
    itemId,
  });
  await phone.home.createRecord('expenses', {
    date: '2025-03-02',
    amountCents: 14900,
    serviceEventId,
  });
  await pressButton(/^Furnace/);
  await pressButton(/^New igniter/);

  await pressButton('Attach a document');
  await pressButton('Scan a new document');
  await scanPhoto(phone, ['Dane Heating', 'Total $149.00']);
  await pressButton('Confirm and save');

  await waitForRecord(phone, 'serviceEvents', { documentIds: [expect.any(String)] });
  expect(await phone.home.fetchRecords('expenses')).toHaveLength(1);
});

it('offers no expense for a scan of a service whose receipt already has one', async () => {
  const { phone, itemId, documentId } = await launchWithManual('Items');
  await phone.home.createRecord('expenses', { date: '2025-03-02', amountCents: 14900, documentId });
  await phone.home.createRecord('serviceEvents', {
    description: 'New igniter',
    date: '2025-03-02',
    itemId,
    documentIds: [documentId],
  });
  await pressButton(/^Furnace/);
  await pressButton(/^New igniter/);

  await pressButton('Attach a document');
  await pressButton('Scan a new document');
  await scanPhoto(phone, ['Dane Heating', 'Total $149.00']);

  await screen.findByText('Review scan');
  expect(screen.queryByText('Add as an expense')).toBeNull();
});

it('uploads an item’s photo as a document of type photo', async () => {
  const { phone, itemId } = await launchWithManual('Items');
  await pressButton(/^Furnace/);

  await pressButton('Add photo');
  await scanPhoto(phone, []);

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  await waitForRecord(phone, 'documents', {
    type: 'photo',
    itemId,
    pageKeys: [expect.any(String)],
  });
});

it('adds a PDF at the size limit offline and shares the original', async () => {
  const { phone } = await launchWithManual('Docs');
  await screen.findByText('Owner’s guide');
  await setOnline(phone, false);
  await pickPdf(phone, MAX_PDF_BYTES);
  await pressButton('Save document');
  await pressButton(/^Flood policy/);

  await pressButton('Open or share PDF');

  await waitFor(() =>
    expect(phone.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Flood policy.pdf' }),
      'application/pdf',
    ),
  );
});

it('refuses a PDF over the size limit', async () => {
  const { phone } = await launchWithManual('Docs');

  await pickPdf(phone, MAX_PDF_BYTES + 1);

  expect(await screen.findByText('That PDF is too large. The limit is 25 MB.')).toBeOnTheScreen();
});

it('shows the work order of a service as the receipt of its expense', async () => {
  const { home } = (await launchWithManual('More')).phone;
  const documentId = await home.createRecord('documents', { title: 'Invoice', type: 'work_order' });
  const date = '2025-03-02';
  const serviceEventId = await home.createRecord('serviceEvents', {
    description: 'New igniter',
    date,
    documentIds: [documentId],
  });
  await home.createRecord('expenses', { date, amountCents: 14900, vendor: 'Dane', serviceEventId });
  await pressButton(/Service history/);
  await pressButton(/^New igniter/);

  await pressButton(/^Dane/);

  await screen.findByText('Receipt');
  expect(screen.getByText('Invoice')).toBeOnTheScreen();
});
