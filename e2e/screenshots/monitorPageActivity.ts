import { setTimeout as sleep } from 'node:timers/promises';

import type { Page, Request } from 'playwright-core';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 25;

/**
 * Returns a function that waits until no request is pending and the DOM has stopped changing.
 * It resolves after MAX_POLL_COUNT polls regardless, because a countdown never stops changing.
 */
export function monitorPageActivity(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitUntilIdle() {
    let previousHtml = '';
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const html = await page.innerHTML('body');
      if (html === previousHtml && pendingRequests.size === 0) {
        return;
      }
      previousHtml = pendingRequests.size === 0 ? html : '';
      await sleep(POLL_INTERVAL_MS);
    }
  };
}
