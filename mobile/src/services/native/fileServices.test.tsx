import { describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeFileStore } from './fileStore';
import { createNativeSharing } from './sharing';
import { writeFileAtomically } from '../files/writeFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

function writeTexts(path, ...texts) {
  return writeFileAtomically(nativeFileStore, path, (writeChunk) => {
    for (const text of texts) writeChunk(new TextEncoder().encode(text));
  });
}

// These run on the in-memory native module that expo-file-system ships for tests.
describe('nativeFileStore', () => {
  it('writes chunks in order to a new directory of the cache', async () => {
    const localFile = await writeTexts('cache/exports/2025/Expenses.csv', 'Date,', 'Amount');

    expect(localFile).toMatchObject({ name: 'Expenses.csv', byteCount: 11 });
    expect(await new File(Paths.cache, 'exports/2025/Expenses.csv').text()).toBe('Date,Amount');
  });

  it('copies over an existing file in the document directory', async () => {
    const source = await writeTexts('cache/source.jpg', 'new');
    await writeTexts('documents/uploads/page.jpg', 'old page');

    await nativeFileStore.copyFile(source.uri, 'documents/uploads/page.jpg');

    expect(await new File(Paths.document, 'uploads/page.jpg').text()).toBe('new');
  });

  it('rejects a copy of a missing file with a StorageWriteError', async () => {
    await expect(
      nativeFileStore.copyFile(`${Paths.cache.uri}missing.jpg`, 'documents/page.jpg'),
    ).rejects.toMatchObject({ name: 'StorageWriteError' });
  });

  it('opens a file with the name and bytes that expo/fetch needs for a multipart field', async () => {
    await writeTexts('documents/upload.jpg', 'abc');

    const file = await nativeFileStore.openFile('documents/upload.jpg');

    expect(file.name).toBe('upload.jpg');
    expect(await file.bytes()).toHaveLength(3);
  });

  it('deletes a directory with its content', async () => {
    await writeTexts('cache/homes/first/page.jpg', 'abc');
    await writeTexts('cache/homes/second/page.jpg', 'abc');

    await nativeFileStore.deleteDirectory('cache/homes/first');

    expect(await nativeFileStore.listDirectory('cache/homes')).toEqual(['second']);
  });

  it('treats a missing path as empty', async () => {
    await nativeFileStore.deleteFile('cache/missing/page.jpg');
    await nativeFileStore.deleteDirectory('cache/missing');

    expect(await nativeFileStore.findFile('cache/missing/page.jpg')).toBeNull();
    expect(await nativeFileStore.listDirectory('cache/missing')).toEqual([]);
  });
});

describe('native sharing', () => {
  const file = { uri: 'file:///cache/Policy.pdf', name: 'Policy.pdf', byteCount: 1 };

  it('opens one sheet, with the type for both platforms, on a double tap', async () => {
    const sharing = createNativeSharing();
    shareAsync.mockClear();

    await Promise.all([
      sharing.shareFile(file, 'application/pdf'),
      sharing.shareFile(file, 'application/pdf'),
    ]);

    expect(shareAsync.mock.calls).toMatchObject([
      [file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
    ]);
  });

  it('opens the sheet again after a failure', async () => {
    const sharing = createNativeSharing();
    shareAsync.mockClear().mockRejectedValueOnce(new Error('no activity handles the intent'));
    await expect(sharing.shareFile(file, 'application/pdf')).rejects.toThrow('no activity');

    await sharing.shareFile(file, 'application/pdf');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it('sends a link as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await createNativeSharing().shareLink('https://gable.test/share/token');

    expect(Share.share).toHaveBeenCalledWith({ message: 'https://gable.test/share/token' });
  });
});
