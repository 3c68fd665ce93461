import { DAY_MS } from '../../src/domain/time/duration';
import { callControl, fillNewHold, pressButtons } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import {
  EDGE_CASES,
  FIRST_RUN,
  FREE,
  FREE_LARGE_TEXT,
  NO_HOLDS,
  PLUS,
  PLUS_EXPIRED,
} from './screenshotOptions';

defineScreenshot('onboarding-1-capture', FIRST_RUN);
defineScreenshot('onboarding-2-wait', FIRST_RUN, page => pressButtons(page, 'Next'));
defineScreenshot('onboarding-3-decide', FIRST_RUN, page => pressButtons(page, 'Next', 'Next'));
defineScreenshot('onboarding-4-reminders', FIRST_RUN, page => pressButtons(page, 'Skip'));
defineScreenshot('onboarding-5-currency', FIRST_RUN, page => pressButtons(page, 'Skip', 'Not now'));
defineScreenshot('onboarding-currency-sheet', FIRST_RUN, page =>
  pressButtons(page, 'Skip', 'Not now', /USD/),
);
defineScreenshot('onboarding-large-text', { ...FIRST_RUN, textScale: '2' });

defineScreenshot('home-empty', NO_HOLDS, page =>
  callControl(page, 'setNotificationPermission', 'undetermined'),
);
defineScreenshot('home-free', FREE);
defineScreenshot('home-plus', PLUS);
defineScreenshot('home-expired', PLUS_EXPIRED, page =>
  callControl(page, 'setNotificationPermission', 'denied'),
);
defineScreenshot('home-edge-cases', EDGE_CASES);
defineScreenshot('home-large-text', FREE_LARGE_TEXT);
defineScreenshot('home-draft', FREE, async page => {
  await fillNewHold(page, 'Garden chair', '59');
  await pressButtons(page, 'Close', 'Keep draft');
});

for (const [locale, title, price] of [
  ['de-DE', 'Gartenstuhl', '1.299,50'],
  ['ja-JP', 'デスクライト', '39800'],
]) {
  defineScreenshot(`home-notification-${locale}`, { ...FIRST_RUN, locale }, async page => {
    await pressButtons(page, 'Skip', 'Turn on reminders', 'Get started');
    await fillNewHold(page, title, price);
    await pressButtons(page, 'Save');
    await page.getByText('3d left').waitFor();
    await callControl(page, 'advanceClock', 3 * DAY_MS);
    await page.getByText('The wait is over').waitFor();
  });
}
