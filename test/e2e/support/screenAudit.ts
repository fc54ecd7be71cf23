import { AxeBuilder } from '@axe-core/playwright';
import { pushLocation } from '@/dev/pushLocation';
import { getSheet } from './locators';
import { expect } from './test';

export const NARROW_VIEWPORT = { width: 360, height: 740 };

const BLOCKING_IMPACTS = ['serious', 'critical'];
const SPINNER_LABEL = /^(Loading|Cargando)/;

function waitForPaint(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  );
}

/** Ignores spinners below the viewport, where a paged list keeps one until the user scrolls. */
async function countVisibleSpinners(page) {
  await waitForPaint(page);
  return page
    .getByRole('progressbar', { name: SPINNER_LABEL })
    .evaluateAll(
      (spinners) =>
        spinners.filter((spinner) => spinner.getBoundingClientRect().top < innerHeight).length
    );
}

function waitUntilLoaded(page) {
  return expect.poll(() => countVisibleSpinners(page), { intervals: [50] }).toBe(0);
}

export async function openLink(page, path) {
  // The tabs stay mounted below every screen, so their presence shows that the navigator is ready.
  await page.locator('[role="tab"]').first().waitFor({ state: 'attached' });
  await pushLocation(page, path);
  await waitUntilLoaded(page);
}

async function listAxeViolations(page) {
  // Legacy mode runs in the page itself. The default mode opens a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the texts and controls that cross a side of the viewport outside a horizontal scroller. */
function listOverflowingElements(page) {
  return page.evaluate(() => {
    const isInHorizontalScroller = (element) =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));

    return [...document.querySelectorAll('[dir="auto"], [role], input, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > innerWidth;
      })
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => !isInHorizontalScroller(element.parentElement))
      .map((element) => element.getAttribute('aria-label') ?? element.textContent);
  });
}

/** Uses soft assertions, so that one run reports the faults of every screen. */
export async function auditScreen(page, screenName) {
  expect.soft(await listAxeViolations(page), `axe violations on ${screenName}`).toEqual([]);
  expect.soft(await listOverflowingElements(page), `overflow on ${screenName}`).toEqual([]);
}

export async function auditSheet(page, title) {
  await expect(getSheet(page, title)).toBeInViewport();
  await auditScreen(page, `the sheet "${title}"`);
}
