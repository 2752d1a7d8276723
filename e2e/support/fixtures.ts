import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

interface Fixtures {
  app: AppDriver;
  /** Matches the console errors that a test causes on purpose. Any other error fails the test. */
  expectedConsoleError: RegExp | null;
}

export const test = baseTest.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],
  app: async ({ page, expectedConsoleError }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    await runTest(new AppDriver(page));

    expect(errorMessages.filter((message) => !expectedConsoleError?.test(message))).toEqual([]);
  },
});

export { expect };
