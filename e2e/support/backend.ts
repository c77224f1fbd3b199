import { test as baseTest, expect } from '@playwright/test';
import { startDisposableBackend } from '@waymeter/dev/node/disposableBackend';
import { openApp } from './app';
import { collectConsoleProblems } from './fixtures';

/** A test with its own real `backend`. `openPhone` opens the app in a new browser profile. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async backend({}, runTest) {
    const backend = await startDisposableBackend();
    await runTest(backend);
    await backend.stop();
  },

  async openPhone({ browser, backend }, runTest) {
    const phones = [];
    await runTest(async (storedValues) => {
      const context = await browser.newContext();
      const page = await context.newPage();
      phones.push({ page, problems: collectConsoleProblems(page) });
      await openApp(page, '/', storedValues);
      await page.evaluate((origin) => {
        globalThis.simulator.services.serverTransport.developmentOrigin = origin;
      }, backend.origin);
      return page;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ problems }) => problems)).toEqual([]);
  },
});
