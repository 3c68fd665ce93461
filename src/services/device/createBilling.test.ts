import { MONTHLY_PLAN_ID, YEARLY_PLAN_ID, type Billing } from '../billing.service';
import { createBilling } from './createBilling';

function setUpBilling() {
  const subscription = { remove: jest.fn() };
  const nativeModule = {
    getPlans: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    getActiveProductIds: jest.fn().mockResolvedValue([]),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    onPurchasesChange: jest.fn().mockReturnValue(subscription),
  };
  const emitPurchasesChange = () => nativeModule.onPurchasesChange.mock.lastCall[0]();
  return { billing: createBilling(nativeModule), nativeModule, subscription, emitPurchasesChange };
}

test('maps store products to plans', async () => {
  const { billing, nativeModule } = setUpBilling();
  const price = { displayPrice: '2,99 €', priceMicros: 2_990_000 };
  nativeModule.getPlans.mockImplementation(async ([monthlyId, yearlyId]) => [
    { ...price, productId: monthlyId },
    { ...price, productId: yearlyId, trialPeriod: 'P7D' },
  ]);

  expect(await billing.getPlans()).toEqual({
    ok: true,
    value: [
      { ...price, id: MONTHLY_PLAN_ID, trialPeriod: null },
      { ...price, id: YEARLY_PLAN_ID, trialPeriod: 'P7D' },
    ],
  });
});

test.each(['purchased', 'pending'])('reports a purchase that is %s', async outcome => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.purchaseProduct.mockResolvedValue(outcome);

  expect(await billing.purchase(YEARLY_PLAN_ID)).toEqual({ ok: true, value: outcome });
});

test.each([
  [[MONTHLY_PLAN_ID], true],
  [[YEARLY_PLAN_ID], true],
  [['another_product'], false],
  [[], false],
])('reads the active products %j as isPlus %s', async (productIds, isPlus) => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.getActiveProductIds.mockResolvedValue(productIds);

  expect(await billing.getEntitlement()).toEqual({ ok: true, value: { isPlus } });
});

test('reads the entitlement after a restore has synchronized', async () => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.syncPurchases.mockImplementation(async () => {
    await Promise.resolve();
    nativeModule.getActiveProductIds.mockResolvedValue([YEARLY_PLAN_ID]);
  });

  expect(await billing.restore()).toEqual({ ok: true, value: { isPlus: true } });
});

describe.each([
  ['getPlans', (billing: Billing) => billing.getPlans()],
  ['purchaseProduct', (billing: Billing) => billing.purchase(MONTHLY_PLAN_ID)],
  ['syncPurchases', (billing: Billing) => billing.restore()],
  ['getActiveProductIds', (billing: Billing) => billing.getEntitlement()],
  ['openSubscriptionManagement', (billing: Billing) => billing.openSubscriptionManagement()],
] as const)('when %s rejects', (methodName, callBilling) => {
  test.each([
    ['offline', { code: 'offline' }],
    ['cancelled', { code: 'cancelled' }],
    ['refused', { code: 'refused', reason: 'Card declined' }],
    ['EUNSPECIFIED', { code: 'refused', reason: 'Card declined' }],
  ])('maps the code %s to a failure', async (code, error) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule[methodName].mockRejectedValue(Object.assign(new Error('Card declined'), { code }));

    expect(await callBilling(billing)).toEqual({ ok: false, error });
  });
});

test('reports the entitlement when purchases change', async () => {
  const { billing, nativeModule, emitPurchasesChange } = setUpBilling();
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  nativeModule.getActiveProductIds.mockResolvedValue([MONTHLY_PLAN_ID]);

  await emitPurchasesChange();

  expect(listener.mock.calls).toEqual([[{ isPlus: true }]]);
});

test('reports no change when the entitlement query fails', async () => {
  const { billing, nativeModule, emitPurchasesChange } = setUpBilling();
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  nativeModule.getActiveProductIds.mockRejectedValue(new Error('Disconnected'));

  await emitPurchasesChange();

  expect(listener).not.toHaveBeenCalled();
});

test('removes the native subscription on unsubscribe', () => {
  const { billing, subscription } = setUpBilling();

  billing.onEntitlementChange(jest.fn())();

  expect(subscription.remove).toHaveBeenCalled();
});
