import { createFailure, createSuccess, type Result } from '../../domain/result';
import {
  MONTHLY_PLAN_ID,
  YEARLY_PLAN_ID,
  type Billing,
  type BillingError,
  type Entitlement,
  type Plan,
  type PlanId,
} from '../billing.service';
import type { Spec } from './specs/NativeWantwaitBilling';

const PLAN_IDS: string[] = [MONTHLY_PLAN_ID, YEARLY_PLAN_ID];

function isPlanId(productId: string): productId is PlanId {
  return PLAN_IDS.includes(productId);
}

async function convertToResult<Value>(
  storeRequest: Promise<Value>,
): Promise<Result<Value, BillingError>> {
  try {
    return createSuccess(await storeRequest);
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    return createFailure<BillingError>(
      code === 'offline' || code === 'cancelled' ? { code } : { code: 'refused', reason: message },
    );
  }
}

export function createBilling(nativeModule: Spec): Billing {
  async function queryPlans(): Promise<Plan[]> {
    const nativePlans = await nativeModule.getPlans(PLAN_IDS);
    return nativePlans.flatMap(({ productId, displayPrice, priceMicros, trialPeriod = null }) =>
      isPlanId(productId) ? [{ id: productId, displayPrice, priceMicros, trialPeriod }] : [],
    );
  }

  async function purchasePlan(planId: PlanId): Promise<'purchased' | 'pending'> {
    return (await nativeModule.purchaseProduct(planId)) === 'purchased' ? 'purchased' : 'pending';
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const productIds = await nativeModule.getActiveProductIds();
    return { isPlus: productIds.some(isPlanId) };
  }

  return {
    getPlans: () => convertToResult(queryPlans()),
    purchase: planId => convertToResult(purchasePlan(planId)),
    restore: () => convertToResult(nativeModule.syncPurchases().then(queryEntitlement)),
    getEntitlement: () => convertToResult(queryEntitlement()),
    onEntitlementChange(listener) {
      const subscription = nativeModule.onPurchasesChange(async () => {
        const result = await convertToResult(queryEntitlement());
        if (result.ok) {
          listener(result.value);
        }
      });
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      convertToResult(nativeModule.openSubscriptionManagement().then(() => null)),
  };
}
