import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

import { TaskGroup } from './TaskGroup';
import { TemporaryFiles } from './TemporaryFiles';
import { NetworkError } from '../api/apiTransport';

const { transport } = await setUpTestServer();
const { user, home } = await createOwnerWithHome(transport);

/** Ends each streamed body after its first bytes, with no error. */
const truncatingApi = {
  sendRequest: async ({ path, onChunk }) =>
    onChunk((await home.downloadFile(path)).subarray(0, 100), null),
};

function downloadFile(api, route) {
  const { services } = new TestDevice(transport);
  const temporaryFiles = new TemporaryFiles(services, api, new TaskGroup(), user.profile.id);
  return temporaryFiles.downloadFile('Download', {
    method: 'GET',
    path: `/homes/${home.id}/${route}`,
  });
}

describe.each(['export', 'reports/inventory'])('downloading %s', (route) => {
  it('keeps a complete body', async () => {
    expect(await downloadFile(user.api, route)).toMatchObject({ name: 'Download' });
  });

  it('rejects a truncated body', async () => {
    await expect(downloadFile(truncatingApi, route)).rejects.toThrow(NetworkError);
  });
});
