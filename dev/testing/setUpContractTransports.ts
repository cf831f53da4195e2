import type { ApiTransport } from '@gable/mobile/src/services/api/apiTransport';
import { afterAll } from 'vitest';

import { setUpTestServer } from './setUpTestServer';
import { FakeApi } from '../fake-api/FakeApi';
import { removeFakeApiFiles } from '../fake-api/FakeFileStorage';

/** The `describe.each` rows that run one file's contract tests against both implementations. */
export async function setUpContractTransports(): Promise<[name: string, ApiTransport][]> {
  const { transport } = await setUpTestServer();
  afterAll(removeFakeApiFiles);
  return [
    ['the server', transport],
    ['the fake', new FakeApi()],
  ];
}
