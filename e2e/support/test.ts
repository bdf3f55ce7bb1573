import { test as baseTest, expect } from '@playwright/test';

export * from '../../scripts/browser/previewPage';
export { expect };

/** Notices that libraries print in a browser, whatever the app does. */
const LIBRARY_NOTICE_PATTERN =
  /^\[Reanimated\] Reduced motion setting|^could not find scrollable ref/;

/** Fails any test during which a page throws, or logs an error or a warning. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = [];
    context.on('weberror', webError => problems.push(webError.error().stack));
    context.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !LIBRARY_NOTICE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(context);
    expect(problems).toEqual([]);
  },
});
