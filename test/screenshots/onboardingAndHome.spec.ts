import { callControl, fillNewHold, pressButtons } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const firstRun = { scenario: 'first-run' };

defineScreenshot('onboarding-1-capture', firstRun);
defineScreenshot('onboarding-2-wait', firstRun, page => pressButtons(page, 'Next'));
defineScreenshot('onboarding-3-decide', firstRun, page => pressButtons(page, 'Next', 'Next'));
defineScreenshot('onboarding-4-reminders', firstRun, page => pressButtons(page, 'Skip'));
defineScreenshot('onboarding-5-currency', firstRun, page => pressButtons(page, 'Skip', 'Not now'));
defineScreenshot('onboarding-currency-sheet', firstRun, page =>
  pressButtons(page, 'Skip', 'Not now', /USD/),
);
defineScreenshot('onboarding-large-text', { ...firstRun, textScale: '2' });

defineScreenshot('home-empty', { scenario: 'no-holds' }, page =>
  callControl(page, 'setNotificationPermission', 'undetermined'),
);
defineScreenshot('home-free', { scenario: 'free' });
defineScreenshot('home-plus', { scenario: 'plus' });
defineScreenshot('home-expired', { scenario: 'plus-expired' }, page =>
  callControl(page, 'setNotificationPermission', 'denied'),
);
defineScreenshot('home-edge-cases', { scenario: 'edge-cases' });
defineScreenshot('home-large-text', { scenario: 'free', textScale: '2' });
defineScreenshot('home-draft', { scenario: 'free' }, async page => {
  await fillNewHold(page, 'Garden chair', '59');
  await pressButtons(page, 'Close', 'Keep draft');
});
