import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { buildGoal, buildHold, buildReadyHold, NOW_MS } from '../../../test/support/builders';
import { getFormValues } from '../../../test/support/captureActions';
import { buildDraft } from '../../../test/support/drafts';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import {
  addHold,
  fillField,
  fillNewHold,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';
import { HOUR_MS } from '../../domain/time/duration';

function getErrorMessages() {
  return screen.queryAllByRole('alert').map(alert => alert.props.children);
}

async function renderEdit(hold, options = {}) {
  const app = await renderApp({ holds: [hold], ...options });
  await pressButton(/^Desk lamp/);
  await pressButton('Edit');
  return app;
}

describe('a new hold', () => {
  test('is saved with every field', async () => {
    const goal = buildGoal({ currency: 'EUR' });
    const { store } = await renderApp({ goals: [goal] });
    await fillNewHold('Garden chair', '59,90');

    await fillField('Link', 'garden.example/chair');
    await pressButton('Currency: USD');
    await fillField('Search currencies', 'euro');
    await pressControl('radio', 'Euro, EUR');
    await pressControl('radio', 'Home');
    await pressButton('Note, Add');
    await fillField('Why do you want it?', 'For the balcony');
    await pressButton('Done');
    await pressButton('Save');

    expect(store.getData().holds).toMatchObject([
      {
        title: 'Garden chair',
        price: 5990,
        currency: 'EUR',
        url: 'https://garden.example/chair',
        category: 'home',
        note: 'For the balcony',
        goalId: goal.id,
        endsAt: NOW_MS + 72 * HOUR_MS,
      },
    ]);
  });

  test('is created once by a double tap when one hold is left under the free limit', async () => {
    const { store } = await renderApp({ holds: Array.from({ length: 4 }, () => buildHold()) });
    await fillNewHold('Garden chair', '59');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await simulateEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(store.getData().holds).toHaveLength(5);
    expect(screen.getByLabelText('Money Saved: $0.00')).toBeVisible();
  });

  test('stays in the form after a failed write, and Retry saves its latest values', async () => {
    const { device, store } = await renderApp();
    device.setState({ storageFault: 'write' });
    await addHold('Garden chair', '59');
    expect(screen.getByText(/^Couldn’t save that/)).toBeVisible();

    await fillField('Price', '49');
    device.setState({ storageFault: 'none' });
    await pressButton('Retry');

    expect(store.getData().holds).toMatchObject([{ title: 'Garden chair', price: 4900 }]);
    expect(screen.queryByText('New hold')).toBeNull();
  });
});

describe('errors', () => {
  test('appear only after Save, and each disappears when its field is corrected', async () => {
    await renderApp();
    await fillNewHold(' ', '0');
    await fillField('Link', 'lamp');
    expect(getErrorMessages()).toEqual([]);

    await pressButton('Save');
    expect(getErrorMessages()).toEqual([
      'Give it a name.',
      expect.stringContaining('That isn’t a web link.'),
      'The amount must be more than zero.',
    ]);
    await fillField('Title', 'Lamp');
    await fillField('Link', '');

    expect(getErrorMessages()).toEqual(['The amount must be more than zero.']);
  });

  test('name the cause', async () => {
    await renderApp();

    await addHold('a'.repeat(121), '1.299,00 €');

    expect(getErrorMessages()).toEqual([
      'That’s 121 characters. Keep it to 120.',
      'That symbol isn’t USD. Change the currency or remove the symbol.',
    ]);
  });

  test('open the note when it is too long, with its text intact', async () => {
    const note = 'a'.repeat(501);
    await renderApp({ drafts: [buildDraft({ title: 'Lamp', priceText: '39', note })] });

    await pressButton('Save');

    expect(screen.getByLabelText('Why do you want it?')).toHaveDisplayValue(note);
    expect(getErrorMessages()).toEqual(['Your note is 501 characters. Keep it to 500.']);
  });
});

describe('the goal', () => {
  test('in another currency comes with a notice', async () => {
    await renderApp({ goals: [buildGoal({ currency: 'EUR' })] });
    await pressButton('Add a hold');

    await pressButton('Counts toward, No goal');
    await pressControl('radio', /^Trip/);

    expect(screen.getByText(/^This price is in USD and .* is in EUR/)).toBeVisible();
  });

  test('is not shown once it has been archived', async () => {
    const goal = buildGoal({ archived: true });

    await renderApp({ goals: [goal], drafts: [buildDraft({ goalId: goal.id })] });

    expect(screen.getByRole('button', { name: 'Counts toward, No goal' })).toBeVisible();
  });
});

describe('a custom cooldown', () => {
  async function typeCooldown(text) {
    const app = await renderApp({ settings: { isPlus: true } });
    await fillNewHold('Garden chair', '59');
    await pressButton(/^Wait/);
    await fillField('Or choose your own', text);
    await pressControl('radio', 'Days');
    return app;
  }

  test('sets the end of the hold', async () => {
    const { store } = await typeCooldown('10');

    await pressButton('Done');
    await pressButton('Save');

    expect(store.getData().holds).toMatchObject([{ endsAt: NOW_MS + 240 * HOUR_MS }]);
  });

  test('over 30 days cannot be confirmed', async () => {
    await typeCooldown('31');

    expect(getErrorMessages()).toEqual(['Choose a whole number from 1 hour to 30 days.']);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('returns to 72 hours when Plus expires while the form is open', async () => {
    const { controls } = await typeCooldown('10');
    await pressButton('Done');

    await simulateEvent(() => controls.setPlusActive(false));

    expect(screen.getByRole('button', { name: /^Wait, 72 hours/ })).toBeVisible();
    expect(screen.getByText(/^We’ll ask you on Tuesday/)).toBeVisible();
  });
});

test.each(['Choose a photo', 'Currency: USD', /^Counts toward/, /^Wait/, 'Close'])(
  'the keyboard is dismissed for the sheet of %s',
  async buttonName => {
    await renderApp({ settings: { isPlus: true }, drafts: [buildDraft({ title: 'Lamp' })] });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(buttonName);

    expect(dismissKeyboard).toHaveBeenCalled();
  },
);

test('no input keeps the focus behind the Paywall', async () => {
  await renderApp({ drafts: [buildDraft()] });
  const { mock } = TextInput.prototype.blur.mockClear();

  await pressButton(/^Wait/);

  expect(mock.contexts.map(input => input.props['aria-label'])).toEqual(['Title', 'Link', 'Price']);
});

describe('Edit', () => {
  test('changes only the edited field, and returns to the hold', async () => {
    const hold = buildHold({ price: 1255, currency: 'BHD', createdAt: NOW_MS - HOUR_MS });
    const { store } = await renderEdit(hold, { appInfo: { locale: 'de-DE' } });

    await fillField('Title', 'Floor lamp');
    await pressButton('Save');

    expect(store.getData().holds).toEqual([{ ...hold, title: 'Floor lamp', updatedAt: NOW_MS }]);
    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });

  test('offers no cooldown for a ready hold', async () => {
    await renderEdit(buildReadyHold(), { settings: { isPlus: true } });

    expect(screen.queryByRole('button', { name: /^Wait/ })).toBeNull();
  });

  test('reopens with its changes after process death', async () => {
    const { restart } = await renderEdit(buildHold());
    await fillField('Price', '45');

    await restart();

    expect(screen.getByText('Edit hold')).toBeVisible();
    expect(getFormValues().price).toBe('45');
  });

  test.each(['decideHold', 'deleteHold'])('says why it cannot save after %s', async actionName => {
    const hold = buildReadyHold();
    const { store } = await renderEdit(hold);

    await simulateEvent(() => store.actions[actionName](hold.id, 'skipped'));

    expect(screen.getByText(/so it can’t be edited/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
