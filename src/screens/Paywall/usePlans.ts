import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { Result } from '../../domain/result';
import { useAppStore } from '../../libs/hooks/useAppStore';
import type { Plan } from '../../services/billing.service';
import type { StoreRequestError } from '../../store/actions/billingActions';

interface PlansResponse {
  requestId: number;
  result: Result<Plan[], StoreRequestError>;
}

interface PlansQuery {
  /** Empty while loading and after an error. */
  plans: Plan[];
  isLoading: boolean;
  error: StoreRequestError | null;
  reloadPlans: () => void;
}

/** Loads the store's plans, and loads them again when the connection is lost or returns. */
export function usePlans(): PlansQuery {
  const { actions, services } = useAppStore();
  const [requestId, reloadPlans] = useReducer((id: number) => id + 1, 0);
  const [response, setResponse] = useState<PlansResponse | null>(null);
  const result = response?.requestId === requestId ? response.result : null;
  const error = result?.ok === false ? result.error : null;

  const handleConnectivityChange = useEffectEvent((isOnline: boolean) => {
    // A listener also receives the current state when it subscribes.
    if (!isOnline || error !== null) {
      reloadPlans();
    }
  });
  useEffect(
    () => services.connectivity.onChange(isOnline => handleConnectivityChange(isOnline)),
    [services],
  );

  useEffect(() => {
    let isLatestRequest = true;
    actions.loadPlans().then(newResult => {
      if (isLatestRequest) {
        setResponse({ requestId, result: newResult });
      }
    });
    return () => {
      isLatestRequest = false;
    };
  }, [actions, requestId]);

  return { plans: result?.ok ? result.value : [], isLoading: result === null, error, reloadPlans };
}
