import { expect } from '@playwright/test';

const POLL_INTERVAL_MS = 200;

/** Counts the requests of `page`. Returns a function that waits for them and for a stable DOM. */
export function trackActivity(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle({ ignoresRequests = false } = {}) {
    let previousHtml;
    async function isIdle() {
      const { html, isEmpty } = await page.evaluate(() => ({
        html: document.body.innerHTML,
        isEmpty: !document.querySelector('#root [role]'),
      }));
      const isStable = !isEmpty && html === previousHtml;
      previousHtml = ignoresRequests || pendingRequests.size === 0 ? html : undefined;
      return isStable && previousHtml !== undefined;
    }
    await expect.poll(isIdle, { intervals: [POLL_INTERVAL_MS] }).toBe(true);
  };
}
