import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/libs/theme/metrics';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=tab], input, textarea';

/** Keeps `text` in view, also after the viewport is resized. */
export function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate(element => {
    element.scrollIntoView();
    new ResizeObserver(() => element.scrollIntoView()).observe(document.body);
  });
}

/** Returns the name and size of each displayed control that is smaller than a touch target. */
export async function listUndersizedControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE);
}
