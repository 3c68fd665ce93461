import { createFailure, type Result } from '../../domain/result';
import { changeSettings } from '../../domain/settings/changeSettings';
import { SECOND_MS } from '../../domain/time/duration';
import { withTimeout } from '../../libs/utils/withTimeout';
import type { BillingError, Entitlement, Plan, PlanId } from '../../services/billing.service';
import type { StoreContext } from '../storeContext';

export const STORE_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type StoreRequestError = BillingError | { code: 'timeout' };

export interface BillingActions {
  loadPlans(): Promise<Result<Plan[], StoreRequestError>>;
  /** Has no timeout, because it includes the time that the user spends in the store's sheet. */
  purchasePlan(planId: PlanId): Promise<Result<'purchased' | 'pending', BillingError>>;
  restorePurchases(): Promise<Result<Entitlement, StoreRequestError>>;
  /** A failed check keeps the cached tier. */
  refreshEntitlement(): Promise<void>;
  applyEntitlement(entitlement: Entitlement): Promise<void>;
}

export function createBillingActions({ services, updateData }: StoreContext): BillingActions {
  const { billing, connectivity } = services;
  let appliedAnswerCount = 0;

  async function applyEntitlement({ isPlus }: Entitlement): Promise<void> {
    // The store's cache can be empty while offline, which is not an expiry.
    if (isPlus || (await connectivity.isOnline())) {
      appliedAnswerCount += 1;
      await updateData((data, nowMs) =>
        changeSettings(data, { isPlus, entitlementCheckedAt: nowMs }),
      );
    }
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
    applyEntitlement,

    loadPlans: () => sendStoreRequest(() => billing.getPlans()),

    async purchasePlan(planId) {
      const result = await billing.purchase(planId);
      if (result.ok && result.value === 'purchased') {
        await applyEntitlement({ isPlus: true });
      }
      return result;
    },

    // The answer is applied inside the request, so it also counts when a sign-in prompt outlasts
    // the timeout.
    restorePurchases: () =>
      sendStoreRequest(async () => {
        const result = await billing.restore();
        if (result.ok) {
          await applyEntitlement(result.value);
        }
        return result;
      }),

    async refreshEntitlement() {
      const answerCountAtStart = appliedAnswerCount;
      const result = await billing.getEntitlement();
      // A purchase that completed during the check is the newer answer.
      if (result.ok && appliedAnswerCount === answerCountAtStart) {
        await applyEntitlement(result.value);
      }
    },
  };
}
