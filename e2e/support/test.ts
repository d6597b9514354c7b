import { test as base, expect } from '@playwright/test';

import { Backend } from './Backend';

interface Fixtures {
  backend: Backend;
  /** Off by default, because a ringing alarm covers the screen under test. */
  receivesPushes: boolean;
}

export const test = base.extend<Fixtures>({
  receivesPushes: [false, { option: true }],
  backend: ({ request }, provide) => provide(new Backend(request)),
  page: async ({ page, receivesPushes }, provide) => {
    if (!receivesPushes) {
      await page.route('**/dev/pushes*', route => route.fulfill({ json: { items: [] } }));
    }
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
