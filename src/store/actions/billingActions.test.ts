import { FAKE_REFUSAL_REASON } from '../../../dev/fakes/fakeBilling';
import { NOW_MS } from '../../../test/support/builders';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';
import { createFailure, createSuccess } from '../../domain/result';
import { YEARLY_PLAN_ID } from '../../services/billing.service';
import { STORE_REQUEST_TIMEOUT_MS } from './billingActions';

const EXPIRED = { settings: { isPlus: true }, device: { isPlusActive: false } };

const hasPlus = store => store.getData().settings.isPlus;

/** Suspends the next call of a service method, and returns the function that resolves it. */
function deferNextCall(service, methodName) {
  let resolveCall;
  const promise = new Promise(resolve => (resolveCall = resolve));
  jest.spyOn(service, methodName).mockReturnValueOnce(promise);
  return resolveCall;
}

describe.each(['loadPlans', 'restorePurchases'])('%s', actionName => {
  test('fails without waiting for the store while offline', async () => {
    const device = { isOnline: false, billingOutcome: 'noResponse' };
    const { actions } = await createLoadedStore({ device });

    expect(await actions[actionName]()).toEqual(createFailure({ code: 'offline' }));
  });

  test('times out after 15 seconds', async () => {
    const { actions } = await createLoadedStore({ device: { billingOutcome: 'noResponse' } });
    jest.useFakeTimers();
    const onResult = jest.fn();

    actions[actionName]().then(onResult);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onResult).toHaveBeenCalledWith(createFailure({ code: 'timeout' }));
  });
});

describe('purchasePlan', () => {
  test('grants Plus, which survives a restart', async () => {
    const { actions, restart } = await createLoadedStore();

    expect(await actions.purchasePlan(YEARLY_PLAN_ID)).toEqual(createSuccess('purchased'));
    expect(hasPlus((await restart()).store)).toBe(true);
  });

  test.each([
    ['pending', createSuccess('pending')],
    ['cancelled', createFailure({ code: 'cancelled' })],
    ['offline', createFailure({ code: 'offline' })],
    ['refused', createFailure({ code: 'refused', reason: FAKE_REFUSAL_REASON })],
  ])('keeps the free tier when the outcome is %s', async (billingOutcome, expectedResult) => {
    const { actions, store } = await createLoadedStore({ device: { billingOutcome } });

    expect(await actions.purchasePlan(YEARLY_PLAN_ID)).toEqual(expectedResult);
    expect(hasPlus(store)).toBe(false);
  });

  test('does not time out while the store sheet is open', async () => {
    const { actions, services } = await createLoadedStore();
    jest.useFakeTimers();
    const resolvePurchase = deferNextCall(services.billing, 'purchase');

    const purchase = actions.purchasePlan(YEARLY_PLAN_ID);
    await jest.advanceTimersByTimeAsync(10 * STORE_REQUEST_TIMEOUT_MS);
    resolvePurchase(createSuccess('purchased'));

    expect(await purchase).toEqual(createSuccess('purchased'));
  });

  test('reports a completed purchase that could not be written', async () => {
    const { actions, device } = await createLoadedStore();
    device.setState({ storageFault: 'write' });

    expect(await actions.purchasePlan(YEARLY_PLAN_ID)).toEqual(createFailure({ code: 'notSaved' }));
  });
});

describe('restorePurchases', () => {
  test('applies the entitlement before it resolves', async () => {
    const { actions, store } = await createLoadedStore({ device: { isPlusActive: true } });

    await actions.restorePurchases();

    expect(hasPlus(store)).toBe(true);
  });

  test('applies a response that arrives after the timeout', async () => {
    const { actions, services, store } = await createLoadedStore();
    jest.useFakeTimers();
    const resolveRestore = deferNextCall(services.billing, 'restore');

    actions.restorePurchases();
    await jest.advanceTimersByTimeAsync(STORE_REQUEST_TIMEOUT_MS);
    resolveRestore(createSuccess({ isPlus: true }));
    await flushPromises();

    expect(hasPlus(store)).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  test('returns to free when the subscription has expired', async () => {
    const { actions, store } = await createLoadedStore(EXPIRED);

    await actions.refreshEntitlement();

    expect(store.getData().settings).toMatchObject({ isPlus: false, entitlementCheckedAt: NOW_MS });
  });

  test('keeps the cached tier when the check fails', async () => {
    const { actions, device, store } = await createLoadedStore(EXPIRED);
    device.setState({ billingOutcome: 'offline' });

    await actions.refreshEntitlement();

    expect(hasPlus(store)).toBe(true);
  });

  test('grants Plus although an overlapping check found none', async () => {
    const { actions, services, store } = await createLoadedStore();
    const firstCheck = actions.refreshEntitlement();
    const resolveSecondCheck = deferNextCall(services.billing, 'getEntitlement');

    const secondCheck = actions.refreshEntitlement();
    await firstCheck;
    resolveSecondCheck(createSuccess({ isPlus: true }));
    await secondCheck;

    expect(hasPlus(store)).toBe(true);
  });
});

describe('a negative response', () => {
  test('is ignored while offline', async () => {
    const { actions, device, store } = await createLoadedStore(EXPIRED);
    device.setState({ isOnline: false });

    await actions.applyEntitlement({ isPlus: false });

    expect(hasPlus(store)).toBe(true);
  });

  test.each([
    ['refreshEntitlement', 'getEntitlement'],
    ['restorePurchases', 'restore'],
  ])('to %s does not revoke a later purchase', async (actionName, methodName) => {
    const { actions, services, store } = await createLoadedStore();
    const resolveRequest = deferNextCall(services.billing, methodName);

    const request = actions[actionName]();
    await flushPromises();
    await actions.purchasePlan(YEARLY_PLAN_ID);
    resolveRequest(createSuccess({ isPlus: false }));
    await request;

    expect(hasPlus(store)).toBe(true);
  });

  test('does not revoke a purchase that completes during its connectivity check', async () => {
    const { actions, services, store } = await createLoadedStore();
    const resolveIsOnline = deferNextCall(services.connectivity, 'isOnline');

    const update = actions.applyEntitlement({ isPlus: false });
    await actions.purchasePlan(YEARLY_PLAN_ID);
    resolveIsOnline(true);
    await update;

    expect(hasPlus(store)).toBe(true);
  });
});
