import { SAMPLE_IMAGES } from '@gable/dev/samples/sampleImages';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import sharp from 'sharp';

import { chooseFile } from './support/chooseFile';
import { expect, test } from './support/fixtures';
import { dragCropCorner, pointCamera, scanSample } from './support/scanning';

test('acceptance 3: a scanned receipt prefills the review and is listed under receipts', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.pressButton('Scan');

  await scanSample(phone, 'Receipt');

  await expect(phone.getField('Amount')).toHaveValue('84.50');
  await expect(phone.getButton('Date, 2025-03-02')).toBeVisible();
  await phone.pressButton('Confirm and save');
  await phone.openTab('Docs');
  await expect(phone.page.getByRole('heading', { name: 'Receipts' })).toBeVisible();
  await expect(phone.getText('Northside Hardware')).toBeVisible();
});

test('acceptance 4: a denied camera offers Settings and the library', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.page.goto(`${process.env.E2E_PREVIEW_URL}&camera=denied`);

  await phone.pressButton('Scan');

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await expect(phone.getButton('Choose from library')).toBeVisible();
});

test('acceptance 9: a task QR code fills the task form', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.pressButton('Add task');
  await phone.pressButton('Scan QR');

  await pointCamera(phone, 'Task QR code');

  await expect(phone.getField('Title')).toHaveValue('Replace filter');
  await expect(phone.page.getByRole('radio', { name: 'Quarterly' })).toBeChecked();
});

test('a photo with EXIF orientation 6 is stored as its upright top half, with no GPS data', async ({
  phone,
  transport,
}) => {
  const buffer = await sharp(Buffer.from(SAMPLE_IMAGES.Receipt))
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 4/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.pressButton('Scan');
  await chooseFile(phone, 'Choose from library', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  await dragCropCorner(phone, 'bottom right', 0, -0.5);
  await phone.pressButton('Use photo');
  await phone.pressButton('Confirm and save');

  await expect.poll(async () => (await home.fetchRecords('documents'))[0]?.pageKeys.length).toBe(1);
  const [{ ocrText, pageKeys }] = await home.fetchRecords('documents');
  const { format, width, height, exif } = await sharp(
    await home.downloadFile(`/pages/${pageKeys[0]}`),
  ).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 1200, exif: undefined });
  expect(height / 1600).toBeCloseTo(0.5, 1);
  expect(ocrText).toContain('Northside Hardware');
  expect(ocrText).not.toContain('84.50');
});
