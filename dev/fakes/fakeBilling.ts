import { createFailure, createSuccess, type Result } from '../../src/domain/result';
import {
  MONTHLY_PLAN_ID,
  YEARLY_PLAN_ID,
  type Billing,
  type BillingError,
  type Entitlement,
  type Plan,
} from '../../src/services/billing.service';
import { openExternalDestination, subscribeToField, type FakeDevice } from './fakeDevice';

export const FAKE_REFUSAL_REASON = 'Your payment method was declined.';

export function createFakeBilling(device: FakeDevice): Billing {
  async function sendRequest<Value>(
    createResponse: () => Result<Value, BillingError>,
  ): Promise<Result<Value, BillingError>> {
    const { isOnline, billingOutcome } = device.getState();
    if (billingOutcome === 'noResponse') {
      return new Promise(() => {});
    }
    return isOnline && billingOutcome !== 'offline'
      ? createResponse()
      : createFailure({ code: 'offline' });
  }

  function listPlans(): Plan[] {
    const trialPeriod = device.getState().isTrialAvailable ? 'P1W' : null;
    return [
      { id: MONTHLY_PLAN_ID, displayPrice: '$2.99', priceMicros: 2_990_000, trialPeriod: null },
      { id: YEARLY_PLAN_ID, displayPrice: '$19.99', priceMicros: 19_990_000, trialPeriod },
    ];
  }

  function completePurchase(): Result<'purchased' | 'pending', BillingError> {
    switch (device.getState().billingOutcome) {
      case 'cancelled':
        return createFailure({ code: 'cancelled' });
      case 'refused':
        return createFailure({ code: 'refused', reason: FAKE_REFUSAL_REASON });
      case 'pending':
        return createSuccess('pending');
      default:
        device.setState({ isPlusActive: true });
        return createSuccess('purchased');
    }
  }

  const getEntitlement = (): Promise<Result<Entitlement, BillingError>> =>
    sendRequest(() => createSuccess({ isPlus: device.getState().isPlusActive }));

  return {
    getPlans: () => sendRequest(() => createSuccess(listPlans())),
    purchase: () => sendRequest(completePurchase),
    restore: getEntitlement,
    getEntitlement,
    onEntitlementChange: listener =>
      subscribeToField(device, 'isPlusActive', isPlus => listener({ isPlus })),
    async openSubscriptionManagement() {
      await openExternalDestination(device, 'subscriptionManagement');
      return createSuccess(null);
    },
  };
}
