import { getField, openTab, pressButtons, pressControl } from '../support/previewPage';
import { defineScreenshot } from './defineScreenshot';

const plus = { scenario: 'plus' };
const noHolds = { scenario: 'no-holds' };
const edgeCases = { scenario: 'edge-cases' };
const largeText = { ...plus, textScale: '2' };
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

defineGoalScreenshot('goals', plus);
defineGoalScreenshot('goals-empty', noHolds);
defineGoalScreenshot('goals-free', { scenario: 'free' });
defineGoalScreenshot('goals-edge-cases', edgeCases);
defineGoalScreenshot('goals-large-text', largeText);
defineGoalScreenshot('goals-de', { ...plus, locale: 'de-DE' });
defineGoalScreenshot('goals-archived', plus, [TRIP, 'Archive', 'Archive goal', 'Back']);

defineGoalScreenshot('goal', plus, [TRIP]);
defineGoalScreenshot('goal-reached', plus, [/^Guitar lessons/]);
defineGoalScreenshot('goal-edge-cases', edgeCases, [/^A small house/]);
defineGoalScreenshot('goal-large-text', largeText, [TRIP]);
defineGoalScreenshot('goal-ja', { ...plus, locale: 'ja-JP' }, [/^Emergency fund/]);
defineGoalScreenshot('goal-archiving', plus, [TRIP, 'Archive']);
defineGoalScreenshot('goal-deleting', plus, [TRIP, 'Delete']);
defineGoalScreenshot('goal-archived', { scenario: 'plus-expired' }, [
  TRIP,
  'Archive',
  'Archive goal',
]);
defineGoalScreenshot('goal-no-skips', noHolds, ['New goal'], async page => {
  await fillGoalForm(page);
  await pressButtons(page, 'Save goal', /^New bike/);
});

defineGoalScreenshot('goal-form', noHolds, ['New goal']);
defineGoalScreenshot('goal-form-edit', plus, [TRIP, 'Edit']);
defineGoalScreenshot('goal-form-errors', noHolds, ['New goal', 'Save goal']);
defineGoalScreenshot('goal-form-large-text', largeText, ['New goal'], fillGoalForm);
