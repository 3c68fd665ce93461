import { expect, test } from '@playwright/test';
import { MINUTE_MS } from '../../src/domain/time/duration';
import { callControl, getField, openApp, openTab, pressButtons } from '../support/previewPage';

/** Runs in the page. Records the ancestry of each component that renders, as React DevTools does. */
function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedPaths = [];

  function visitFiber(fiber, parentPath) {
    const path = typeof fiber.type === 'function' ? `${parentPath}/${fiber.type.name}` : parentPath;
    // The preview's status bar shows the time, and is no part of the app.
    if (fiber.flags & PERFORMED_WORK_FLAG && !path.includes('/SystemBars')) {
      window.renderedPaths.push(path);
    }
    const firstChangedChild = fiber.child === fiber.alternate?.child ? null : fiber.child;
    for (let child = firstChangedChild; child; child = child.sibling) {
      visitFiber(child, path);
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current, ''),
  };
}

async function recordRenders(page, interact) {
  // Lists render once more shortly after they mount.
  await page.clock.runFor(2000);
  await page.waitForFunction(() => window.renderedPaths.splice(0).length === 0, null, {
    polling: 500,
  });
  await interact();
  const renderedPaths = await page.evaluate(() => window.renderedPaths);
  expect(renderedPaths).not.toEqual([]);
  return renderedPaths;
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-09T09:41:00-05:00') });
  await page.addInitScript(installRenderRecorder);
  await openApp(page, 'large-dataset');
});

test('mounts no more than 40 History rows after scrolling', async ({ page }) => {
  await openTab(page, 'History');
  const rows = page.getByRole('button', { name: /, (Skipped|Bought)/ });
  await rows.first().hover();

  await page.mouse.wheel(0, 20_000);
  await expect(page.getByText('Film camera')).toHaveCount(0);

  expect(await rows.count()).toBeGreaterThan(5);
  expect(await rows.count()).toBeLessThanOrEqual(40);
});

test('re-renders only countdown rows when a minute passes', async ({ page }) => {
  const renderedPaths = await recordRenders(page, async () => {
    await callControl(page, 'advanceClock', MINUTE_MS);
    await page.getByText('5h 11m left').waitFor();
  });

  expect(renderedPaths.filter(path => !path.includes('/WaitingRow'))).toEqual([]);
});

test('re-renders no other screen while typing in Capture', async ({ page }) => {
  await openTab(page, 'History');
  await openTab(page, 'Analytics');
  await openTab(page, 'Goals');
  await pressButtons(page, 'Add a hold');

  const renderedPaths = await recordRenders(page, () =>
    getField(page, 'Title').pressSequentially('Desk lamp', { delay: 50 }),
  );

  expect(renderedPaths.filter(path => !path.includes('/CaptureScreen'))).toEqual([]);
});

test('evaluates neither the charts, the HTML parser, the camera nor the browser at launch', async ({
  page,
}) => {
  const evaluatedPaths = await page.evaluate(() =>
    [...window.__r.getModules().values()]
      .filter(module => module.isInitialized)
      .map(module => module.verboseName),
  );

  expect(evaluatedPaths).toContain('src/screens/Home/HomeScreen.tsx');
  expect(
    evaluatedPaths.filter(path => /\/d3-|htmlparser2|screens\/(Camera|Browser)/.test(path)),
  ).toEqual([]);
});
