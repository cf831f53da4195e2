import { expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';

import { createNativeDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 3;
    bytes = async () => new Uint8Array([1, 2, 3]);
  },
}));

const ASSET = { name: 'Items.csv', uri: 'file:///cache/DocumentPicker/1.csv', size: null };

it('measures the copy when the provider reports no size', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });

  expect(await createNativeDocumentPicker().pickFile('csv')).toMatchObject({
    name: 'Items.csv',
    byteCount: 3,
  });
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createNativeDocumentPicker().pickFile('pdf')).toBeNull();
});

it('ignores a call while the browser is open', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });
  const picker = createNativeDocumentPicker();

  expect(await Promise.all([picker.pickFile('csv'), picker.pickFile('csv')])).toMatchObject([
    { uri: ASSET.uri },
    null,
  ]);
});

it('opens again after a failure', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('Failed to read the selected document'));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });
  const picker = createNativeDocumentPicker();
  await expect(picker.pickFile('csv')).rejects.toThrow('Failed to read');

  expect(await picker.pickFile('csv')).toMatchObject({ uri: ASSET.uri });
});
