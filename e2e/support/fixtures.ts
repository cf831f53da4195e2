import { runQuery } from '@gable/dev/server/runQuery';
import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';
import { expect, test as baseTest } from '@playwright/test';

import { Phone } from './Phone';

/** Runs a test with a phone, and fails it when the app throws or logs an error. */
async function providePhone(page, runTest) {
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) errorMessages.push(message.text());
  });
  await runTest(new Phone(page));
  expect(errorMessages).toEqual([]);
}

export const test = baseTest.extend({
  /** The real server, for setting up and checking data. */
  transport: ({}, runTest) => runTest(createHttpTransport(process.env.E2E_API_URL)),
  runQuery: ({}, runTest) =>
    runTest((text, values) => runQuery(process.env.E2E_DATABASE_URL, text, values)),
  phone: ({ page }, runTest) => providePhone(page, runTest),
  secondPhone: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), runTest);
    await context.close();
  },
});

export { expect };
