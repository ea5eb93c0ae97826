import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export const expectNoAxeViolation = async (page: Page): Promise<void> => {
  // The legacy mode skips the second page that axe otherwise opens for frames. The app has none.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const messages = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect(messages).toEqual([]);
};

/** Fails for text that crosses a side of the screen, unless its row scrolls horizontally. */
export const expectNoHorizontalOverflow = async (page: Page): Promise<void> => {
  const overflowingTexts = await page
    .locator('#phone [dir="auto"]')
    .evaluateAll(elements => {
      const isInScrollingRow = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInScrollingRow(element.parentElement));
      return elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          const isOutside = left < -1 || right > window.innerWidth + 1;
          return isOutside && !isInScrollingRow(element);
        })
        .map(element => element.textContent);
    });
  expect(overflowingTexts).toEqual([]);
};
