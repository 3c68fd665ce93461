import type { DataChange } from '../../domain/appData';
import { changeSettings } from '../../domain/settings/changeSettings';
import type { Preferences } from '../../domain/settings/settings';
import type { StoreContext } from '../storeContext';

export interface SettingsActions {
  completeOnboarding(currency: string): Promise<DataChange>;
  updatePreferences(changes: Partial<Preferences>): Promise<DataChange>;
}

export function createSettingsActions({ updateData }: StoreContext): SettingsActions {
  return {
    completeOnboarding: currency =>
      updateData(data => changeSettings(data, { currency, onboardingDone: true })),
    updatePreferences: changes => updateData(data => changeSettings(data, changes)),
  };
}
