import { scanPhoto, showQrCode } from '@gable/dev/testing/jest/fakeScanServices';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressRadio,
} from '@gable/dev/testing/jest/interactions';
import { createPhoneWithHome, renderApp, setOnline } from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { addDays, buildItemLink, toCalendarDate } from '@gable/domain';
import { expect, it, jest } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const RECEIPT_ROWS = ['Northside Hardware', 'Total $84.50 03/02/2025', 'Cash 100.00'];

async function openCamera() {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await pressButton('Scan');
  return phone;
}

async function openDeniedCamera() {
  const phone = await createPhoneWithHome();
  phone.services.camera.requestPermission.mockResolvedValue(false);
  await renderApp(phone);
  AppState.addEventListener.mockClear();
  await pressButton('Scan');
  await screen.findByText('Camera access is off');
  return phone;
}

it('acceptance 3: a scanned receipt prefills the review and is listed under receipts', async () => {
  await scanPhoto(await openCamera(), RECEIPT_ROWS);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('84.50');
  expect(screen.getByText('2025-03-02')).toBeOnTheScreen();
  await pressButton('Confirm and save');
  await openTab('Docs');
  expect(await screen.findByRole('heading', { name: 'Receipts' })).toBeOnTheScreen();
  expect(screen.getByText('Northside Hardware')).toBeOnTheScreen();
});

it('acceptance 4: a denied camera offers Settings and the library', async () => {
  const phone = await openDeniedCamera();
  phone.services.photoLibrary.pickPhotos.mockResolvedValue(['file:///library/1.heic']);

  await pressButton('Open Settings');
  await pressButton('Choose from library');

  expect(phone.services.links.openAppSettings).toHaveBeenCalled();
  expect(await screen.findByRole('heading', { name: 'Crop' })).toBeOnTheScreen();
});

it('acceptance 9: a task QR code fills the task form', async () => {
  await renderApp(await createPhoneWithHome());
  await pressButton('Add task');
  await pressButton('Scan QR');

  await showQrCode('{"title":"Replace filter","recurrence":"quarterly"}');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Replace filter');
  expect(screen.getByRole('radio', { name: 'Quarterly' })).toBeChecked();
});

it('starts the camera on return from Settings', async () => {
  await openDeniedCamera();

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('sends an offline scan with its expense and page after reconnecting', async () => {
  const phone = await openCamera();
  await setOnline(phone, false);
  await scanPhoto(phone, RECEIPT_ROWS);
  await pressButton('Confirm and save');
  await screen.findByText('Document and expense saved');

  await setOnline(phone, true);

  await waitForServerRecords(phone.home, 'documents', [{ pageKeys: [expect.any(String)] }]);
  await waitForServerRecords(phone.home, 'expenses', [
    { amountCents: 8450, date: '2025-03-02', documentId: expect.any(String) },
  ]);
});

it('links the expense of a scan to the contractor with the vendor’s name', async () => {
  const phone = await openCamera();
  const contractorId = await phone.home.createRecord('contractors', { name: 'Northside Hardware' });
  await scanPhoto(phone, RECEIPT_ROWS);

  await pressButton('Confirm and save');

  await waitForServerRecords(phone.home, 'expenses', [{ contractorId }]);
});

async function scanRecordedPayment() {
  const phone = await openCamera();
  await phone.home.createRecord('expenses', { date: '2025-03-02', amountCents: 8450 });
  await scanPhoto(phone, RECEIPT_ROWS);
  await screen.findByText('Already in your expenses');
  return phone;
}

it('saves a scan as the receipt of its matching expense', async () => {
  const phone = await scanRecordedPayment();

  await pressButton('Confirm and save');

  await waitForServerRecords(phone.home, 'expenses', [{ documentId: expect.any(String) }]);
});

it('adds an expense beside the matching one on request', async () => {
  const phone = await scanRecordedPayment();

  await fireEventAsync(screen.getByLabelText('Add another expense'), 'valueChange', true);
  await pressButton('Confirm and save');

  await waitForServerRecords(phone.home, 'expenses', [
    { documentId: null },
    { documentId: expect.any(String) },
  ]);
});

it('takes another candidate with one tap', async () => {
  await scanPhoto(await openCamera(), RECEIPT_ROWS);

  await pressButton('$100.00');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
});

it('fills only the unedited fields from an added page', async () => {
  const phone = await openCamera();
  await scanPhoto(phone, []);
  await fillField('Vendor', 'Dane Heating');

  await pressButton('Add page');
  await scanPhoto(phone, RECEIPT_ROWS);

  expect(await screen.findByDisplayValue('84.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vendor')).toHaveDisplayValue('Dane Heating');
});

it('replaces the suggestions after a retake', async () => {
  const phone = await openCamera();
  await scanPhoto(phone, ['Total $34.50']);

  await pressButton('Retake');
  await scanPhoto(phone, RECEIPT_ROWS);

  expect(await screen.findByDisplayValue('84.50')).toBeOnTheScreen();
});

it('deletes the photo of a discarded scan', async () => {
  const phone = await openCamera();
  await scanPhoto(phone, RECEIPT_ROWS);
  const [{ uri }] = phone.services.textRecognizer.recognizeLines.mock.lastCall;

  await pressButton('Close');
  await pressButton('Discard');

  expect(phone.services.imageProcessor.deleteImage).toHaveBeenCalledWith(uri);
});

it('keeps the scanned pages when the camera is closed', async () => {
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Add page');
  await screen.findByText('Done · 1 page');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^Page 1,/ })).toBeOnTheScreen();
});

it('saves with empty text after an OCR error', async () => {
  const phone = await openCamera();
  phone.services.textRecognizer.recognizeLines.mockRejectedValueOnce(
    new Error('Text recognition failed'),
  );
  await scanPhoto(phone, []);

  await pressButton('Confirm and save');

  await waitForServerRecords(phone.home, 'documents', [{ title: 'Receipt', ocrText: '' }]);
});

it('saves one document and one expense when the first save cannot copy the page', async () => {
  const phone = await openCamera();
  jest.spyOn(phone.services.fileStore, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await scanPhoto(phone, RECEIPT_ROWS);
  await pressButton('Confirm and save');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Confirm and save');

  await waitForServerRecords(phone.home, 'documents', [{ pageKeys: [expect.any(String)] }]);
  await waitForServerRecords(phone.home, 'expenses', [{ amountCents: 8450 }]);
});

it('accepts 20 pages and no more', async () => {
  const phone = await openCamera();
  phone.services.photoLibrary.pickPhotos.mockResolvedValue(Array(21).fill('file:///library/1.jpg'));
  await pressButton('Choose from library');
  await screen.findByText('Only the first 20 photos fit.');

  for (let pageNumber = 1; pageNumber < 20; pageNumber++) {
    await screen.findByText(`Crop page ${pageNumber} of 20`);
    await pressButton('Next photo');
  }
  await pressButton('Use photo');

  expect(await screen.findByText('A document can have up to 20 pages.')).toBeOnTheScreen();
  expect(screen.queryByText('Add page')).toBeNull();
});

it('shows a policy on the Dashboard 60 days before it expires', async () => {
  await scanPhoto(await openCamera(), ['Lakeshore Mutual']);
  await pressRadio('Insurance');
  await pickDate('Expires', addDays(toCalendarDate(new Date()), 60));

  await pressButton('Confirm and save');

  expect(await screen.findByText('60 days')).toBeOnTheScreen();
});

it.each([
  ['48213', 'Title'],
  ['https://example.com/manual', 'Notes'],
])('offers the QR content %s as a task’s %s', async (content, label) => {
  await openCamera();

  await showQrCode(content);
  await pressButton('Add as task');

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(content);
});

it('opens an item from its label', async () => {
  const phone = await createPhoneWithHome();
  const itemId = await phone.home.createRecord('items', { name: 'Furnace' });
  await renderApp(phone);
  await pressButton('Scan');

  await showQrCode(buildItemLink('https://gable.example', itemId));

  expect(await screen.findByRole('heading', { name: 'Furnace' })).toBeOnTheScreen();
});

it('fills the model and serial number from a rating plate', async () => {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await openTab('Items');
  await pressButton('Add item');
  await pressButton('Scan model and serial');

  await scanPhoto(phone, ['MODEL NO. NW96-080B', 'SERIAL NO. 2417K58342']);

  expect(await screen.findByDisplayValue('NW96-080B')).toBeOnTheScreen();
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('2417K58342');
});
