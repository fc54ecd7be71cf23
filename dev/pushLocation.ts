import type { Page } from '@playwright/test';

/** Navigates the running app to `path` through the History API, which avoids a page load. */
export async function pushLocation(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
