import { DEFAULT_COOLDOWN_HOURS } from '../hold/cooldown';
import { FALLBACK_CURRENCY, isSupportedCurrency, type Money } from '../money/currency';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that the user chooses, which are also the ones that an export holds. */
export interface Preferences {
  currency: string;
  defaultCooldownHours: number;
  hourlyPay: Money | null;
  linkAutofillEnabled: boolean;
  notifyOnEnd: boolean;
  notifyPriceDrop: boolean;
  quietHoursEnabled: boolean;
  appearance: Appearance;
}

export interface Settings extends Preferences {
  onboardingDone: boolean;
  /** The cached entitlement, which applies until the store gives a definite answer. */
  isPlus: boolean;
  entitlementCheckedAt: number | null;
  lastExportedAt: number | null;
}

export function createDefaultSettings(localeCurrency: string | null): Settings {
  return {
    currency:
      localeCurrency !== null && isSupportedCurrency(localeCurrency)
        ? localeCurrency
        : FALLBACK_CURRENCY,
    defaultCooldownHours: DEFAULT_COOLDOWN_HOURS,
    hourlyPay: null,
    linkAutofillEnabled: true,
    notifyOnEnd: true,
    notifyPriceDrop: true,
    quietHoursEnabled: true,
    appearance: 'system',
    onboardingDone: false,
    isPlus: false,
    entitlementCheckedAt: null,
    lastExportedAt: null,
  };
}
