import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_REFUSAL_REASON } from '../../../dev/fakes/fakeBilling';
import { finishPlusConfirmation } from '../../../test/support/plusActions';
import { renderApp, simulateEvent } from '../../../test/support/renderApp';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { createFailure, createSuccess } from '../../domain/result';
import { MONTHLY_PLAN_ID } from '../../services/billing.service';
import { STORE_REQUEST_TIMEOUT_MS } from '../../store/actions/billingActions';

async function renderPaywall(device = {}, plansResult?) {
  const app = await renderApp({ device });
  if (plansResult) {
    jest.spyOn(app.services.billing, 'getPlans').mockResolvedValue(plansResult);
  }
  await pressButton('Remove ads');
  return app;
}

const queryButton = name => screen.queryByRole('button', { name });
const expireStoreRequest = () =>
  simulateEvent(() => jest.advanceTimersByTime(STORE_REQUEST_TIMEOUT_MS));

describe('plans', () => {
  test('preselects the yearly plan, with its trial, saving and renewal terms', async () => {
    await renderPaywall();

    const name = 'Yearly, $19.99 a year, 7 days free, Save 44%';
    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(
      screen.getByText(/^Free until January 16, then \$19.99 a year. Renews automatically/),
    ).toBeOnTheScreen();
  });

  test('promises no trial when the store offers none', async () => {
    await renderPaywall({ isTrialAvailable: false });

    expect(screen.queryByText(/trial|days free|Free until/)).not.toBeOnTheScreen();
    expect(screen.getByText(/^\$19.99 a year, starting today/)).toBeOnTheScreen();
  });

  test('selects the only plan that the store returns, at the price that the store formats', async () => {
    const plan = {
      id: MONTHLY_PLAN_ID,
      displayPrice: '3,49 €',
      priceMicros: 3_490_000,
      trialPeriod: 'P1M',
    };
    await renderPaywall({}, createSuccess([plan]));

    expect(
      screen.getByRole('radio', { name: 'Monthly, 3,49 € a month, 1 month free' }),
    ).toBeChecked();
    expect(screen.getByText(/^Free until February 9, then 3,49 € a month/)).toBeOnTheScreen();
  });

  test.each([
    ['returns no plans', createSuccess([]), 'Try again later.'],
    ['refuses', createFailure({ code: 'refused', reason: 'Sign in first.' }), 'Sign in first.'],
  ])('offers Retry when the store %s', async (_description, plansResult, expectedMessage) => {
    await renderPaywall({}, plansResult);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryButton('Retry')).toBeOnTheScreen();
  });

  test('shows a spinner until the request times out', async () => {
    await renderPaywall({ billingOutcome: 'noResponse' });
    expect(screen.getByRole('progressbar', { name: /Getting prices/ })).toBeOnTheScreen();

    await expireStoreRequest();

    expect(screen.getByText('The store isn’t answering')).toBeOnTheScreen();
  });

  test('loads the plans on Retry after a timeout', async () => {
    const { device } = await renderPaywall({ billingOutcome: 'noResponse' });
    await expireStoreRequest();
    device.setState({ billingOutcome: 'purchased' });

    await pressButton('Retry');

    expect(queryButton('Start free trial')).toBeEnabled();
  });

  test('asks to connect while offline, and recovers when the connection returns', async () => {
    const { controls } = await renderPaywall({ isOnline: false });
    expect(screen.getByText('Connect to subscribe')).toBeOnTheScreen();

    await simulateEvent(() => controls.setNetworkStatus('online'));

    expect(queryButton('Start free trial')).toBeEnabled();
  });

  test('asks to connect when the connection is lost', async () => {
    const { controls } = await renderPaywall();

    await simulateEvent(() => controls.setNetworkStatus('offline'));

    expect(screen.getByText('Connect to subscribe')).toBeOnTheScreen();
    expect(queryButton('Start free trial')).not.toBeOnTheScreen();
  });

  test('ignores the timeout of a request that a later one replaced', async () => {
    const { device } = await renderPaywall({ billingOutcome: 'noResponse' });
    await simulateEvent(() => device.setState({ isOnline: false }));
    await simulateEvent(() => device.setState({ isOnline: true, billingOutcome: 'purchased' }));

    await expireStoreRequest();

    expect(queryButton('Start free trial')).toBeEnabled();
  });
});

describe('purchase', () => {
  test('confirms Plus and then closes', async () => {
    await renderPaywall();

    await pressButton('Start free trial');
    expect(screen.getByText('You have Plus')).toBeOnTheScreen();
    await finishPlusConfirmation();

    expect(screen.getByText('Nothing on hold.')).toBeOnTheScreen();
  });

  test('buys the selected plan once on a double tap', async () => {
    const { services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    await pressControl('radio', 'Monthly, $2.99 a month');
    const button = queryButton('Subscribe');

    await simulateEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase.mock.calls).toEqual([[MONTHLY_PLAN_ID]]);
  });

  test('says nothing when the user cancels', async () => {
    await renderPaywall({ billingOutcome: 'cancelled' });
    const textCount = screen.getAllByText(/./).length;

    await pressButton('Start free trial');

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
    expect(queryButton('Start free trial')).toBeEnabled();
  });

  test.each([
    ['refused', `That didn’t go through. ${FAKE_REFUSAL_REASON}`],
    ['offline', /^Connect to subscribe/],
    ['pending', /waiting for approval/],
  ])('explains the outcome %s and keeps the free tier', async (billingOutcome, expectedText) => {
    const { device, store } = await renderPaywall();
    device.setState({ billingOutcome });

    await pressButton('Start free trial');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(store.getData().settings.isPlus).toBe(false);
  });

  test('confirms a pending purchase once it is approved', async () => {
    const { controls } = await renderPaywall({ billingOutcome: 'pending' });
    await pressButton('Start free trial');

    await simulateEvent(() => controls.setPlusActive(true));

    expect(screen.getByText('You have Plus')).toBeOnTheScreen();
  });

  test('leaves Terms open when a purchase is approved behind it', async () => {
    const { controls } = await renderPaywall();
    await pressButton('Terms');

    await simulateEvent(() => controls.setPlusActive(true));
    await finishPlusConfirmation();

    expect(screen.getByRole('heading', { name: 'Payment and renewal' })).toBeOnTheScreen();
  });

  test('recovers through Restore when the purchase could not be written', async () => {
    const { device } = await renderPaywall();
    device.setState({ storageFault: 'write' });
    await pressButton('Start free trial');
    expect(screen.getByText(/^You’re subscribed, but/)).toBeOnTheScreen();

    device.setState({ storageFault: 'none' });
    await pressButton('Restore');

    expect(screen.getByText('You have Plus')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('labels its progress indicator for screen readers', async () => {
    const { device } = await renderPaywall();
    device.setState({ billingOutcome: 'noResponse' });

    await pressButton('Restore');

    expect(screen.getByLabelText('Restoring purchases').props).toMatchObject({
      accessible: true,
      accessibilityLabel: 'Restoring purchases',
    });
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('disables the purchase until it times out', async () => {
    const { device } = await renderPaywall();
    device.setState({ billingOutcome: 'noResponse' });

    await pressButton('Restore');
    expect(queryButton('Start free trial')).toBeDisabled();
    await expireStoreRequest();

    expect(screen.getByText(/^The store didn’t answer/)).toBeOnTheScreen();
    expect(queryButton('Start free trial')).toBeEnabled();
  });

  test('asks to connect only until the connection returns', async () => {
    const { controls } = await renderPaywall({ isOnline: false });
    await pressButton('Restore');
    expect(screen.getByText('Connect to subscribe or restore.')).toBeOnTheScreen();

    await simulateEvent(() => controls.setNetworkStatus('online'));

    expect(screen.queryByText(/^Connect to/)).not.toBeOnTheScreen();
  });
});
