import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildGoal, buildReadyHold, buildSkippedHold } from '../../../test/support/builders';
import { submitGoalForm } from '../../../test/support/plusActions';
import { renderApp } from '../../../test/support/renderApp';
import {
  decideHold,
  fillField,
  fillNewHold,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';

const EMOJI_FIELD = 'Or type any emoji';

async function renderNewGoalForm(options = {}) {
  const app = await renderApp(options);
  await openTab('Goals');
  await pressButton('New goal');
  return app;
}

describe('a new goal', () => {
  test('is listed in the display currency', async () => {
    await renderNewGoalForm({ settings: { currency: 'EUR' } });

    await submitGoalForm('Bike', '849,50');

    expect(screen.getByRole('button', { name: /^Bike, 0%, €0.00 of €849.50/ })).toBeOnTheScreen();
  });

  test('takes the currency that the user selects', async () => {
    const { store } = await renderNewGoalForm();

    await pressButton('Currency: USD');
    await fillField('Search currencies', 'JPY');
    await pressControl('radio', /JPY/);
    await submitGoalForm('Kyoto', '90000');

    expect(store.getData().goals).toMatchObject([{ currency: 'JPY', targetMinor: 90_000 }]);
  });

  test('shows an error for each invalid field and is not saved', async () => {
    const { store } = await renderNewGoalForm();

    await fillField(EMOJI_FIELD, 'bike');
    await submitGoalForm('a'.repeat(61), '0');

    expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
      'That’s 61 characters. Keep it to 60.',
      'The amount must be more than zero.',
      'Use one emoji, or leave this empty.',
    ]);
    expect(store.getData().goals).toEqual([]);
  });

  test('is saved by Retry after a failed write', async () => {
    const { device } = await renderNewGoalForm();
    device.setState({ storageFault: 'write' });
    await submitGoalForm('Bike', '850');

    device.setState({ storageFault: 'none' });
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Bike, 0%/ })).toBeOnTheScreen();
  });

  test('is selected in the Capture form that created it', async () => {
    await renderApp();
    await fillNewHold('Kettle', '45');
    await pressButton('Counts toward, No goal');
    await pressButton('New goal');

    await submitGoalForm('Bike', '850');

    expect(screen.getByRole('button', { name: 'Counts toward, Bike' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
  });
});

describe('the emoji', () => {
  test.each([
    ['comes from the palette', () => {}, '🚲'],
    ['is replaced by a typed one', () => fillField(EMOJI_FIELD, '🚲🇵🇹'), '🇵🇹'],
    ['can be removed', () => pressControl('radio', 'No emoji'), null],
  ])('%s', async (_description, changeEmoji, expectedEmoji) => {
    const { restart } = await renderNewGoalForm();

    await pressControl('radio', '🚲');
    await changeEmoji();
    await submitGoalForm('Bike', '850');

    expect((await restart()).store.getData().goals).toMatchObject([{ emoji: expectedEmoji }]);
  });
});

describe('editing', () => {
  async function renderEditForm() {
    const goal = buildGoal();
    await renderApp({ goals: [goal], holds: [buildSkippedHold({ goalId: goal.id })] });
    await openTab('Goals');
    await pressButton(/^Trip/);
    await pressButton('Edit');
  }

  test('starts from the saved values, with a fixed currency', async () => {
    await renderEditForm();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trip');
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('500.00');
    expect(screen.queryByRole('button', { name: /^Currency/ })).not.toBeOnTheScreen();
  });

  test('shows the goal as reached after its target is lowered', async () => {
    await renderEditForm();

    await submitGoalForm('Day trip', '39');

    expect(screen.getByRole('heading', { name: 'Day trip' })).toBeOnTheScreen();
    expect(screen.getByText('Reached on January 9')).toBeOnTheScreen();
  });
});

test.each(['Currency: USD', 'Close'])(
  'the keyboard is dismissed for the sheet of %s',
  async name => {
    await renderNewGoalForm();
    await fillField('Name', 'Bike');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(name);

    expect(dismissKeyboard).toHaveBeenCalled();
  },
);

describe('closing', () => {
  test('asks nothing when the form is unchanged', async () => {
    await renderNewGoalForm();

    await pressButton('Close');

    expect(screen.getByText('What would you rather have?')).toBeOnTheScreen();
  });

  test('keeps the typed text on Keep editing', async () => {
    await renderNewGoalForm();
    await fillField('Name', 'Bike');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
  });

  test('saves nothing on Discard', async () => {
    await renderNewGoalForm();
    await fillField('Name', 'Bike');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('What would you rather have?')).toBeOnTheScreen();
  });
});

describe('the switch for items already on hold', () => {
  test('is on by default, so a later skip credits the new goal', async () => {
    const { store } = await renderNewGoalForm({ holds: [buildReadyHold()] });
    await submitGoalForm('Trip', '100');

    await openTab('Home');
    await decideHold('Desk lamp', 'Skip it');

    expect(store.getData().goals).toMatchObject([{ creditedMinor: 3900 }]);
  });

  test('leaves the holds without a goal when it is off', async () => {
    const { store } = await renderNewGoalForm({ holds: [buildReadyHold()] });

    await pressControl('switch', 'Count 1 item already on hold');
    await submitGoalForm('Trip', '100');

    expect(store.getData()).toMatchObject({ goals: [{ name: 'Trip' }], holds: [{ goalId: null }] });
  });

  test('is absent when the holds are in another currency', async () => {
    await renderNewGoalForm({ holds: [buildReadyHold({ currency: 'EUR' })] });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
