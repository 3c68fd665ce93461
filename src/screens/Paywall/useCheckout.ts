import { useEffect, useState } from 'react';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import type { PlanId } from '../../services/billing.service';
import type { PurchaseError, StoreRequestError } from '../../store/actions/billingActions';

type CheckoutRequest = 'purchase' | 'restore';

/** How a purchase or a restore ended, when it did not grant Plus. */
type RequestOutcome =
  PurchaseError | StoreRequestError | { code: 'pending' } | { code: 'nothingToRestore' };

/** A cancellation is silent. */
export type CheckoutOutcome = Exclude<RequestOutcome, { code: 'cancelled' }>;

export interface Checkout {
  activeRequest: CheckoutRequest | null;
  outcome: CheckoutOutcome | null;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

/** Sends one purchase or restore at a time. */
export function useCheckout(): Checkout {
  const { actions, services } = useAppStore();
  const [activeRequest, setActiveRequest] = useState<CheckoutRequest | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  useEffect(
    () =>
      services.connectivity.onChange(() =>
        setOutcome(current => (current?.code === 'offline' ? null : current)),
      ),
    [services],
  );

  const runRequest = useAction(
    async (request: CheckoutRequest, sendRequest: () => Promise<RequestOutcome | null>) => {
      setOutcome(null);
      setActiveRequest(request);
      const newOutcome = await sendRequest().finally(() => setActiveRequest(null));
      setOutcome(newOutcome?.code === 'cancelled' ? null : newOutcome);
    },
  );

  async function sendPurchase(planId: PlanId): Promise<RequestOutcome | null> {
    const result = await actions.purchasePlan(planId);
    if (!result.ok) {
      return result.error;
    }
    return result.value === 'pending' ? { code: 'pending' } : null;
  }

  async function sendRestore(): Promise<RequestOutcome | null> {
    const result = await actions.restorePurchases();
    if (!result.ok) {
      return result.error;
    }
    return result.value.isPlus ? null : { code: 'nothingToRestore' };
  }

  return {
    activeRequest,
    outcome,
    purchasePlan: planId => runRequest('purchase', () => sendPurchase(planId)),
    restorePurchases: () => runRequest('restore', sendRestore),
  };
}
