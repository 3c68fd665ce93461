import { createFailure, type Result } from '../../domain/result';
import { changeSettings } from '../../domain/settings/changeSettings';
import { SECOND_MS } from '../../domain/time/duration';
import { withTimeout } from '../../libs/utils/withTimeout';
import type { BillingError, Entitlement, Plan, PlanId } from '../../services/billing.service';
import type { StoreContext } from '../storeContext';

export const STORE_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type StoreRequestError = BillingError | { code: 'timeout' };

/** `notSaved` means that the store completed the purchase, but the tier could not be written. */
export type PurchaseError = BillingError | { code: 'notSaved' };

export interface BillingActions {
  loadPlans(): Promise<Result<Plan[], StoreRequestError>>;
  /** Has no timeout, because it includes the time that the user spends in the store's sheet. */
  purchasePlan(planId: PlanId): Promise<Result<'purchased' | 'pending', PurchaseError>>;
  restorePurchases(): Promise<Result<Entitlement, StoreRequestError>>;
  /** A failed check keeps the cached tier. */
  refreshEntitlement(): Promise<void>;
  applyEntitlement(entitlement: Entitlement): Promise<void>;
}

export function createBillingActions({ services, updateData }: StoreContext): BillingActions {
  const { billing, connectivity } = services;
  let grantCount = 0;

  /**
   * A negative response is not an expiry while offline, when the store's cache can be empty, or when
   * Plus was granted after the request started.
   */
  async function saveEntitlement(
    { isPlus }: Entitlement,
    grantCountAtStart: number = grantCount,
  ): Promise<void> {
    if (isPlus) {
      grantCount += 1;
    } else if (!(await connectivity.isOnline()) || grantCount !== grantCountAtStart) {
      return;
    }
    await updateData((data, nowMs) =>
      changeSettings(data, { isPlus, entitlementCheckedAt: nowMs }),
    );
  }

  async function queryAndSaveEntitlement(
    request: () => Promise<Result<Entitlement, BillingError>>,
  ): Promise<Result<Entitlement, BillingError>> {
    const grantCountAtStart = grantCount;
    const result = await request();
    if (result.ok) {
      await saveEntitlement(result.value, grantCountAtStart);
    }
    return result;
  }

  async function sendStoreRequest<Value>(
    request: () => Promise<Result<Value, BillingError>>,
  ): Promise<Result<Value, StoreRequestError>> {
    if (!(await connectivity.isOnline())) {
      return createFailure({ code: 'offline' });
    }
    return withTimeout(request(), STORE_REQUEST_TIMEOUT_MS, createFailure({ code: 'timeout' }));
  }

  return {
    applyEntitlement: entitlement => saveEntitlement(entitlement),

    loadPlans: () => sendStoreRequest(() => billing.getPlans()),

    async purchasePlan(planId) {
      const result = await billing.purchase(planId);
      if (!result.ok || result.value === 'pending') {
        return result;
      }
      // A rejection would offer Retry, which would start a second purchase.
      return saveEntitlement({ isPlus: true }).then(
        () => result,
        () => createFailure({ code: 'notSaved' }),
      );
    },

    // The response is saved inside the request, so it also counts when a sign-in prompt outlasts the
    // timeout.
    restorePurchases: () =>
      sendStoreRequest(() => queryAndSaveEntitlement(() => billing.restore())),

    async refreshEntitlement() {
      await queryAndSaveEntitlement(() => billing.getEntitlement());
    },
  };
}
