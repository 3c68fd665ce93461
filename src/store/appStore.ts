import { createBillingActions, type BillingActions } from './actions/billingActions';
import { createExportActions, type ExportActions } from './actions/exportActions';
import { createGoalActions, type GoalActions } from './actions/goalActions';
import { createHoldActions, type HoldActions } from './actions/holdActions';
import { createImportActions, type ImportActions } from './actions/importActions';
import { createPermissionActions, type PermissionActions } from './actions/permissionActions';
import { createPriceCheckActions, type PriceCheckActions } from './actions/priceCheckActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createShareActions, type ShareActions } from './actions/shareActions';
import type { Services } from '../services/services';
import { createStoreContext, type StoreContext } from './storeContext';
import { startSynchronization, type Synchronization } from './synchronization/startSynchronization';

export type Actions = BillingActions &
  ExportActions &
  GoalActions &
  HoldActions &
  ImportActions &
  PermissionActions &
  PriceCheckActions &
  SettingsActions &
  ShareActions;

export interface AppStore extends StoreContext, Synchronization {
  actions: Actions;
}

/** Creates the one store that the UI, notification actions and the background task share. */
export function createAppStore(services: Services): AppStore {
  const context = createStoreContext(services);
  return {
    ...context,
    ...startSynchronization(context),
    actions: {
      ...createBillingActions(context),
      ...createExportActions(context),
      ...createGoalActions(context),
      ...createHoldActions(context),
      ...createImportActions(context),
      ...createPermissionActions(context),
      ...createPriceCheckActions(context),
      ...createSettingsActions(context),
      ...createShareActions(context),
    },
  };
}
