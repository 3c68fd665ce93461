import { CONFIRMATION_DURATION_MS } from '../../src/screens/Paywall/PlusConfirmation';
import { simulateEvent } from './renderApp';
import { fillField, pressButton } from './userActions';

/** Lets the Paywall's confirmation close itself. */
export async function finishPlusConfirmation() {
  await simulateEvent(() => jest.advanceTimersByTime(CONFIRMATION_DURATION_MS));
}

/** Starts the trial on the open Paywall, and returns to the task that opened it. */
export async function purchasePlus() {
  await pressButton('Start free trial');
  await finishPlusConfirmation();
}

/** Fills and saves the open goal form. */
export async function submitGoalForm(name, target) {
  await fillField('Name', name);
  await fillField('Target', target);
  await pressButton('Save goal');
}
