import { fillNewHold, pressButtons, pressControl, setDeviceState } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import { FREE, FREE_LARGE_TEXT, PLUS_EXPIRED } from './screenshotOptions';

function definePaywallScreenshot(name, deviceState, reachState?) {
  defineScreenshot(name, FREE, async page => {
    await setDeviceState(page, deviceState);
    await pressButtons(page, 'Remove ads');
    await reachState?.(page);
  });
}

const startTrial = page => pressButtons(page, 'Start free trial');

defineScreenshot('paywall', PLUS_EXPIRED, async page => {
  await fillNewHold(page, 'Kettle', '45');
  await pressButtons(page, 'Save');
});
defineScreenshot('paywall-large-text', FREE_LARGE_TEXT, page => pressButtons(page, 'Remove ads'));
defineScreenshot('paywall-large-text-notice', FREE_LARGE_TEXT, page =>
  pressButtons(page, 'Remove ads', 'Restore'),
);
defineScreenshot('paywall-de', { ...FREE, locale: 'de-DE' }, page =>
  pressButtons(page, 'Remove ads'),
);
definePaywallScreenshot('paywall-monthly', {}, page => pressControl(page, 'radio', /^Monthly/));
definePaywallScreenshot('paywall-no-trial', { isTrialAvailable: false });
definePaywallScreenshot('paywall-loading', { billingOutcome: 'noResponse' });
definePaywallScreenshot('paywall-timeout', { billingOutcome: 'noResponse' }, async page => {
  await page.getByText('Getting prices').waitFor();
  await page.clock.fastForward(15_000);
});
definePaywallScreenshot('paywall-offline', { isOnline: false });
definePaywallScreenshot('paywall-refused', { billingOutcome: 'refused' }, startTrial);
definePaywallScreenshot('paywall-pending', { billingOutcome: 'pending' }, startTrial);
definePaywallScreenshot('paywall-nothing-to-restore', {}, page => pressButtons(page, 'Restore'));
definePaywallScreenshot('paywall-success', {}, async page => {
  // The confirmation closes itself unless the clock is paused.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await startTrial(page);
  await page.getByRole('heading', { name: 'You have Plus' }).waitFor();
  await page.clock.runFor(1000);
});

definePaywallScreenshot('terms', {}, page => pressButtons(page, 'Terms'));
definePaywallScreenshot('privacy', {}, page => pressButtons(page, 'Privacy'));
defineScreenshot('privacy-large-text', FREE_LARGE_TEXT, page =>
  pressButtons(page, 'Remove ads', 'Privacy'),
);
