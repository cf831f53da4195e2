import { readdir } from 'node:fs/promises';

import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome, TestUser } from '@gable/dev/testing/TestUser';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

const ALLOWANCE_BYTES = 2_500_000;
const ONE_MEGABYTE_JPEG = Buffer.concat([SAMPLE_JPEG], 1_000_000);

const { url, transport, storageDirectory, runQuery } = await setUpTestServer({
  allowanceBytesByPlan: { free: ALLOWANCE_BYTES, plus: 2 * ALLOWANCE_BYTES },
});
let user, home, documentId;

beforeEach(async () => {
  ({ user, home } = await createOwnerWithHome(transport));
  documentId = await home.createRecord('documents', { title: 'Deed' });
});

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

async function listStoredFiles() {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

async function insertMember() {
  const member = await TestUser.signUp(transport);
  await runQuery(
    "insert into memberships (home_id, user_id, role, status) values ($1, $2, 'member', 'active')",
    [home.id, member.profile.id],
  );
  return member;
}

it('serves a thumbnail 480 pixels wide', async () => {
  const key = await home.addPage(documentId, await createImage(1200, 1600).jpeg().toBuffer());

  const thumbnail = await home.downloadFile(`/pages/${key}?size=thumbnail`);

  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 640 });
});

describe('a photo with EXIF orientation 6 and a location', () => {
  async function fetchStoredMetadata() {
    const photo = await createImage(80, 60)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 4/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const key = await home.addPage(documentId, photo);
    return sharp(await home.downloadFile(`/pages/${key}`)).metadata();
  }

  it('is stored upright', async () => {
    expect(await fetchStoredMetadata()).toMatchObject({ width: 60, height: 80 });
  });

  it('is stored without EXIF data', async () => {
    expect((await fetchStoredMetadata()).exif).toBeUndefined();
  });
});

it('refuses a JPEG whose second half is missing', async () => {
  const jpeg = await createImage(1200, 1600).jpeg().toBuffer();

  await expect(home.addPage(documentId, jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
    code: 'invalid_jpeg',
  });
});

describe('the pixel limit', () => {
  function buildJpeg(height) {
    return createImage(10, 10)
      .resize(10_000, height, { kernel: 'nearest' })
      .jpeg({ optimizeCoding: false })
      .toBuffer();
  }

  it('accepts 50 megapixels', async () => {
    await expect(home.addPage(documentId, await buildJpeg(5_000))).resolves.toBeDefined();
  });

  it('refuses one more row', async () => {
    await expect(home.addPage(documentId, await buildJpeg(5_001))).rejects.toMatchObject({
      status: 413,
      code: 'page_too_large',
    });
  });
});

it('leaves no partial file of an 11 MB page', async () => {
  const filesBefore = await listStoredFiles();

  await expect(
    home.addPage(documentId, Buffer.concat([SAMPLE_JPEG], 11 * 1024 * 1024)),
  ).rejects.toMatchObject({ status: 413, message: expect.stringContaining('too large') });

  expect(await listStoredFiles()).toEqual(filesBefore);
});

it.each([
  ['JSON', 'application/json', '{}'],
  ['multipart without a boundary', 'multipart/form-data', 'text'],
  ['multipart without a file', 'multipart/form-data; boundary=b', '--b--\r\n'],
  [
    'multipart that ends inside the file',
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nbytes',
  ],
])('answers 400 to %s', async (_name, contentType, body) => {
  const response = await fetch(`${url}/documents/${documentId}/pages`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': contentType },
    body,
  });

  expect(response.status).toBe(400);
});

it('deletes the files of a removed page', async () => {
  const key = await home.addPage(documentId);

  await user.sendRequest('DELETE', `/pages/${key}`);

  expect((await listStoredFiles()).filter((name) => name.startsWith(key))).toEqual([]);
});

describe('with the allowance almost used', () => {
  let firstKey;

  beforeEach(async () => {
    firstKey = await home.addPage(documentId, ONE_MEGABYTE_JPEG);
    await home.addPage(documentId, ONE_MEGABYTE_JPEG);
  });

  it("counts a member's upload against the owner", async () => {
    const member = await insertMember();

    const response = await transport.sendRequest({
      method: 'POST',
      path: `/documents/${documentId}/pages`,
      token: member.token,
      file: new Blob([ONE_MEGABYTE_JPEG]),
    });

    expect(response).toMatchObject({ status: 413, body: { code: 'storage_allowance_exceeded' } });
  });

  it('frees the bytes of a removed page', async () => {
    await user.sendRequest('DELETE', `/pages/${firstKey}`);

    await expect(home.addPage(documentId, ONE_MEGABYTE_JPEG)).resolves.toBeDefined();
  });

  it('allows more on the Plus plan', async () => {
    await runQuery("update profiles set plan_id = 'plus' where id = $1", [user.profile.id]);

    await expect(home.addPage(documentId, ONE_MEGABYTE_JPEG)).resolves.toBeDefined();
  });
});

it("enforces the allowance under concurrent uploads to several of the owner's homes", async () => {
  const homes = await Promise.all(Array.from({ length: 5 }, () => user.createHome()));
  const documentIds = await Promise.all(
    homes.map((otherHome) => otherHome.createRecord('documents', { title: 'Deed' })),
  );

  const results = await Promise.allSettled(
    homes.map((otherHome, index) => otherHome.addPage(documentIds[index], ONE_MEGABYTE_JPEG)),
  );

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(2);
});
