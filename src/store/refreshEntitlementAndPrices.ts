import { SECOND_MS } from '../domain/time/duration';
import { ignoreError } from '../libs/utils/ignoreError';
import { withTimeout } from '../libs/utils/withTimeout';
import type { AppStore } from './appStore';

/** After this timeout, as after a failure, price checks run with the cached tier. */
const ENTITLEMENT_TIMEOUT_MS = 5 * SECOND_MS;

/** The entitlement is checked first, because price checks stop when it has expired. */
export async function refreshEntitlementAndPrices(
  { actions }: AppStore,
  deadlineMs?: number,
): Promise<void> {
  await withTimeout(
    actions.refreshEntitlement().catch(ignoreError),
    ENTITLEMENT_TIMEOUT_MS,
    undefined,
  );
  await actions.checkPrices(deadlineMs);
}
