import { expect, test, type Page } from '@playwright/test';
import { openApp, openTab, pressButtons, pressControl } from '../support/previewPage';

const DRAG_STEP_COUNT = 12;

test.use({ hasTouch: true });

async function openAnalytics(page: Page, scenario = 'plus') {
  await page.clock.install({ time: new Date('2027-01-09T09:41:00-05:00') });
  await openApp(page, scenario);
  await openTab(page, 'Analytics');
}

function getPeriod(page: Page, month: string) {
  return page.getByRole('radio', { name: `Saved in ${month}` });
}

async function getPeriodCenter(page: Page, month: string) {
  const { x, y, width, height } = await getPeriod(page, month).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends touch input, for which the browser decides between the gesture and scrolling. */
async function dragTouch(page: Page, start, end) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const progress = stepIndex / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a tap selects the month under it', async ({ page }) => {
  await openAnalytics(page);

  await getPeriod(page, 'October').tap();

  await expect(page.getByText('Saved in October 2026')).toBeVisible();
});

test('a horizontal drag selects the month where it ends and does not scroll', async ({ page }) => {
  await openAnalytics(page);
  const end = await getPeriodCenter(page, 'September');

  await dragTouch(page, await getPeriodCenter(page, 'December'), { x: end.x, y: end.y - 30 });

  await expect(getPeriod(page, 'September')).toBeChecked();
  expect(await getPeriodCenter(page, 'September')).toEqual(end);
});

test('the end of a mouse drag is not a press on the month where it began', async ({ page }) => {
  await openAnalytics(page);
  const { x, y } = await getPeriodCenter(page, 'September');
  await getPeriod(page, 'December').hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  await expect(getPeriod(page, 'September')).toBeChecked();

  await page.mouse.up();

  await expect(getPeriod(page, 'September')).toBeChecked();
});

test('a vertical drag on the chart scrolls and keeps the selection', async ({ page }) => {
  await openAnalytics(page);
  const start = await getPeriodCenter(page, 'October');

  await dragTouch(page, start, { x: start.x + 30, y: start.y - 160 });

  await expect.poll(async () => (await getPeriodCenter(page, 'October')).y).toBeLessThan(start.y);
  await expect(getPeriod(page, 'January')).toBeChecked();
});

test('a category opens as many entries in History as it counts', async ({ page }) => {
  await openAnalytics(page);
  const category = page.getByRole('button', { name: /^Tech, / });
  const [, skipCount] = (await category.getAttribute('aria-label')).match(/(\d+) skips$/);

  await category.click();

  await expect(page.getByRole('button', { name: /^Remove filter: Tech/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /, Skipped/ })).toHaveCount(Number(skipCount));
});

test('the running total of four years equals Money Saved', async ({ page }) => {
  await openAnalytics(page, 'large-dataset');
  await pressControl(page, 'radio', 'Running total');
  const total = await page.getByLabel(/^Total saved so far: \S+$/).textContent();

  await openTab(page, 'Home');

  await expect(page.getByLabel(`Money Saved: ${total}`)).toBeVisible();
});

test('the first of four years is reachable', async ({ page }) => {
  await openAnalytics(page, 'large-dataset');

  await pressButtons(page, ...Array(8).fill('Earlier months'));

  await expect(page.getByText('Aug 2022 – Jan 2023')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
});
