import { getField, openTab, pressButtons, pressControl } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';
import {
  EDGE_CASES,
  FREE,
  NO_HOLDS,
  PLUS,
  PLUS_EXPIRED,
  PLUS_LARGE_TEXT,
} from './screenshotOptions';

const TRIP = /^Lisbon trip/;

function defineGoalScreenshot(name, options, buttonNames = [], reachState?) {
  defineScreenshot(name, options, async page => {
    await openTab(page, 'Goals');
    await pressButtons(page, ...buttonNames);
    await reachState?.(page);
  });
}

async function fillGoalForm(page) {
  await getField(page, 'Name').fill('New bike');
  await getField(page, 'Target').fill('850');
  await pressControl(page, 'radio', '🚲');
}

defineGoalScreenshot('goals', PLUS);
defineGoalScreenshot('goals-empty', NO_HOLDS);
defineGoalScreenshot('goals-free', FREE);
defineGoalScreenshot('goals-edge-cases', EDGE_CASES);
defineGoalScreenshot('goals-large-text', PLUS_LARGE_TEXT);
defineGoalScreenshot('goals-de', { ...PLUS, locale: 'de-DE' });
defineGoalScreenshot('goals-archived', PLUS, [TRIP, 'Archive', 'Archive goal', 'Back']);

defineGoalScreenshot('goal', PLUS, [TRIP]);
defineGoalScreenshot('goal-reached', PLUS, [/^Guitar lessons/]);
defineGoalScreenshot('goal-edge-cases', EDGE_CASES, [/^A small house/]);
defineGoalScreenshot('goal-large-text', PLUS_LARGE_TEXT, [TRIP]);
defineGoalScreenshot('goal-ja', { ...PLUS, locale: 'ja-JP' }, [/^Emergency fund/]);
defineGoalScreenshot('goal-archiving', PLUS, [TRIP, 'Archive']);
defineGoalScreenshot('goal-deleting', PLUS, [TRIP, 'Delete']);
defineGoalScreenshot('goal-archived', PLUS_EXPIRED, [TRIP, 'Archive', 'Archive goal']);
defineGoalScreenshot('goal-no-skips', NO_HOLDS, ['New goal'], async page => {
  await fillGoalForm(page);
  await pressButtons(page, 'Save goal', /^New bike/);
});

defineGoalScreenshot('goal-form', NO_HOLDS, ['New goal']);
defineGoalScreenshot('goal-form-with-holds', PLUS, [TRIP, 'Delete', 'Delete goal', 'New goal']);
defineGoalScreenshot('goal-form-edit', PLUS, [TRIP, 'Edit']);
defineGoalScreenshot('goal-form-errors', NO_HOLDS, ['New goal', 'Save goal']);
defineGoalScreenshot('goal-form-large-text', PLUS_LARGE_TEXT, ['New goal'], fillGoalForm);
