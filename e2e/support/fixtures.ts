import { test as baseTest, expect } from '@playwright/test';

/** Returns a list that receives every console error, warning and uncaught exception of `page`. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  page.on('pageerror', (error) => problems.push(error.message));
  return problems;
}

/** A test that also fails when the console is not clean. */
export const test = baseTest.extend({
  consoleProblems: [
    async ({ page }, runTest) => {
      const problems = collectConsoleProblems(page);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
