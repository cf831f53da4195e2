import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';
import { test } from '../support/fixtures';
import { dragCropCorner, pointCamera, scanSample } from '../support/scanning';

test('capture flow', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.pressButton('Scan');
  await captureScreen(phone, 'scan-camera');
  await pointCamera(phone, 'Link QR code');
  await phone.getButton('Add as task').waitFor();
  await captureScreen(phone, 'scan-qr-offer');
  await pointCamera(phone, 'Receipt');
  await phone.pressButton('Take photo');
  await dragCropCorner(phone, 'top left', 0.1, 0.05);
  await dragCropCorner(phone, 'bottom right', -0.11, -0.05);
  await captureScreen(phone, 'scan-crop');
  await phone.pressButton('Use photo');
  await phone.getText('Review scan').waitFor();
  await captureScreen(phone, 'scan-review');
  await home.createRecord('expenses', { date: '2025-03-02', amountCents: 8450 });
  await phone.getText('Add another expense').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'scan-review-matching-expense');
  await phone.pressButton('Add page');
  await phone.pressButton('Take photo');
  await phone.pressButton('Rotate');
  await captureScreen(phone, 'scan-crop-rotated');
  await phone.pressButton('Use photo');
  await phone.pressButton(/^Page 2,/);
  await captureScreen(phone, 'scan-page-actions');
  await phone.pressButton('Remove page');
  await phone.pressRadio('Warranty');
  await captureScreen(phone, 'scan-review-policy');
  await phone.setOnline(false);
  await phone.pressButton('Confirm and save');
  await phone.pressButton('View');
  await captureScreen(phone, 'document-detail-waiting');
});

test('document library', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  const documents = await house.fetchRecords('documents');
  await phone.signIn(user, house.name);
  await phone.openTab('Docs');
  await captureScreen(phone, 'document-list');
  await phone.fillField('Search documents', 'piano');
  await captureScreen(phone, 'document-list-no-results');
  const { title } = documents.find(({ pageKeys, pdfKey }) => pageKeys.length > 1 && !pdfKey);
  await phone.fillField('Search documents', title);
  await phone.pressRow(title);
  await phone.getButton('Enlarge page 1').waitFor();
  await captureScreen(phone, 'document-detail');
  await phone.pressButton('Next page');
  await phone.pressButton('Enlarge page 2');
  await captureScreen(phone, 'document-viewer');
  await phone.pressButton('Zoom in');
  await captureScreen(phone, 'document-viewer-zoomed');
  await phone.pressDialogButton('Close');
  await phone.getButton('Delete document').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'document-detail-text');
  await phone.pressButton('Edit document');
  await captureScreen(phone, 'document-form');
});

test('an item’s documents, photo and rating plate', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('Items');
  await phone.pressRow('Furnace');
  await phone.pressButton('Add photo');
  await scanSample(phone, 'Furnace');
  await phone.getButton('Use photo').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'document-item-photo');
  await phone.getButton('Attach a document').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'document-item-section');
  await phone.pressButton('Attach a document');
  await captureScreen(phone, 'document-attach');
  await phone.pressDialogButton('Close');
  await phone.pressButton('Edit item');
  await phone.pressButton('Scan model and serial');
  await scanSample(phone, 'Rating plate');
  await phone.getText(/^Read from your photo/).waitFor();
  await captureScreen(phone, 'scan-nameplate');
});

test('no documents, a damaged PDF and a denied camera', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('Docs');
  await captureScreen(phone, 'document-list-empty');
  await chooseFile(phone, 'Add a PDF', {
    name: 'Flood policy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7 truncated'),
  });
  await captureScreen(phone, 'document-pdf-form');
  await phone.pressButton('Save document');
  await phone.pressRow('Flood policy');
  await phone.getText(/damaged/).waitFor();
  await captureScreen(phone, 'document-pdf-damaged');
  await phone.page.goto(`${process.env.E2E_PREVIEW_URL}&camera=denied`);
  await phone.pressButton('Scan');
  await captureScreen(phone, 'scan-denied');
});
