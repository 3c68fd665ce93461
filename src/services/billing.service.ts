import type { Result } from '../domain/result';
import type { Unsubscribe } from './unsubscribe';

export const MONTHLY_PLAN_ID = 'wantwait_plus_monthly';
export const YEARLY_PLAN_ID = 'wantwait_plus_yearly';

export type PlanId = typeof MONTHLY_PLAN_ID | typeof YEARLY_PLAN_ID;

export interface Plan {
  id: PlanId;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  priceMicros: number;
  /** ISO 8601 length of the free trial, such as `P7D`, or null when this user gets none. */
  trialPeriod: string | null;
}

export interface Entitlement {
  isPlus: boolean;
}

export type BillingError =
  { code: 'offline' } | { code: 'cancelled' } | { code: 'refused'; reason: string };

/** No method rejects: every store failure is a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Result<Plan[], BillingError>>;
  purchase(planId: PlanId): Promise<Result<'purchased' | 'pending', BillingError>>;
  restore(): Promise<Result<Entitlement, BillingError>>;
  /** May answer from the store's local cache, which can be empty while offline. */
  getEntitlement(): Promise<Result<Entitlement, BillingError>>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<Result<null, BillingError>>;
}
