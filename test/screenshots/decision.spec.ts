import { pressButtons } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const plus = { scenario: 'plus' };
const edgeCases = { scenario: 'edge-cases' };
const LAMP = 'Decide on Desk lamp';
const DESK = /Decide on Electric/;

defineScreenshot('decision', plus, page => pressButtons(page, LAMP));
defineScreenshot('decision-stack', { scenario: 'plus-expired' }, page =>
  pressButtons(page, 'Decide on Camping stove'),
);
defineScreenshot('decision-edge-cases', edgeCases, page => pressButtons(page, DESK));
defineScreenshot('decision-large-text', { ...plus, textScale: '2' }, page =>
  pressButtons(page, LAMP),
);
defineScreenshot('decision-dragging', { scenario: 'plus-expired' }, async page => {
  await pressButtons(page, LAMP);
  await page.mouse.move(260, 350);
  await page.mouse.down();
  await page.mouse.move(140, 350, { steps: 10 });
});

defineScreenshot('confirmation-skipped', plus, page => pressButtons(page, LAMP, 'Skip it'));
defineScreenshot('confirmation-bought', plus, page => pressButtons(page, LAMP, 'Buy it'));
defineScreenshot('confirmation-extended', plus, page => pressButtons(page, LAMP, 'Hold longer'));
defineScreenshot('confirmation-goal-reached', edgeCases, page =>
  pressButtons(page, DESK, 'Skip it'),
);
defineScreenshot('confirmation-other-currency', edgeCases, page =>
  pressButtons(page, 'Decide on Café chair', 'Skip it'),
);
defineScreenshot('confirmation-large-text', { ...plus, textScale: '2' }, page =>
  pressButtons(page, LAMP, 'Skip it'),
);
