import { pressButtons } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import { EDGE_CASES, PLUS, PLUS_EXPIRED, PLUS_LARGE_TEXT } from './screenshotOptions';

const LAMP = 'Decide on Desk lamp';
const DESK = /Decide on Electric/;

defineScreenshot('decision', PLUS, page => pressButtons(page, LAMP));
defineScreenshot('decision-stack', PLUS_EXPIRED, page =>
  pressButtons(page, 'Decide on Camping stove'),
);
defineScreenshot('decision-edge-cases', EDGE_CASES, page => pressButtons(page, DESK));
defineScreenshot('decision-large-text', PLUS_LARGE_TEXT, page => pressButtons(page, LAMP));
defineScreenshot('decision-dragging', PLUS_EXPIRED, async page => {
  await pressButtons(page, LAMP);
  await page.getByRole('button', { name: /^Desk lamp/ }).hover();
  await page.mouse.down();
  await page.mouse.move(85, 380, { steps: 10 });
});

defineScreenshot('confirmation-skipped', PLUS, page => pressButtons(page, LAMP, 'Skip it'));
defineScreenshot('confirmation-bought', PLUS, page => pressButtons(page, LAMP, 'Buy it'));
defineScreenshot('confirmation-extended', PLUS, page => pressButtons(page, LAMP, 'Hold longer'));
defineScreenshot('confirmation-goal-reached', EDGE_CASES, page =>
  pressButtons(page, DESK, 'Skip it'),
);
defineScreenshot('confirmation-other-currency', EDGE_CASES, page =>
  pressButtons(page, 'Decide on Café chair', 'Skip it'),
);
defineScreenshot('confirmation-large-text', PLUS_LARGE_TEXT, page =>
  pressButtons(page, LAMP, 'Skip it'),
);
