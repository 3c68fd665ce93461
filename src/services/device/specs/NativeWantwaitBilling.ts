import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativePlan = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
  /** ISO 8601 length of a free trial for which the user is eligible. Absent otherwise. */
  trialPeriod?: string;
};

/**
 * Every method rejects with the code `offline`, `cancelled` or `refused`. The message of `refused`
 * is the store's reason, and the user sees it.
 */
export interface Spec extends TurboModule {
  getPlans(productIds: string[]): Promise<NativePlan[]>;
  /** Resolves to `purchased` or `pending`. */
  purchaseProduct(productId: string): Promise<string>;
  /** Refreshes purchases from the store's server. On iOS this prompts for credentials. */
  syncPurchases(): Promise<void>;
  getActiveProductIds(): Promise<string[]>;
  openSubscriptionManagement(): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WantwaitBilling');
