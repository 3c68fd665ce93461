import { v4 as createUuid } from 'uuid';
import { upsertById } from '../src/domain/records';
import type { WidgetSnapshot } from '../src/domain/widget/widgetSnapshot';
import type { AppStateStatus } from '../src/services/appState.service';
import { SHARE_DEEP_LINK } from '../src/services/linking.service';
import type { PermissionStatus } from '../src/services/permissionStatus';
import { advanceClock } from './fakes/fakeClock';
import type { FakeDevice, QueuedShare } from './fakes/fakeDevice';
import type { FakeServices } from './fakes/fakeServices';

/** What the control panel and the tests do to the simulated phone. */
export interface DevControls {
  /** For every field that has no method of its own. */
  device: FakeDevice;
  advanceClock(durationMs: number): void;
  enqueueSharePayload(payload: Partial<QueuedShare>): void;
  setPlusActive(isActive: boolean): void;
  setNetworkStatus(status: 'online' | 'offline'): void;
  setNotificationPermission(status: PermissionStatus): void;
  setPageHtml(url: string, html: string): void;
  emitAppStateChange(status: AppStateStatus): void;
  runBackgroundTask(): Promise<void>;
  getWidgetSnapshot(): WidgetSnapshot | null;
}

export function createDevControls(device: FakeDevice, services: FakeServices): DevControls {
  return {
    device,
    advanceClock: durationMs => advanceClock(device, durationMs),
    enqueueSharePayload(payload) {
      const share = { id: createUuid(), receivedAt: services.clock.getNowMs(), ...payload };
      device.setState(state => ({ shareQueue: upsertById(state.shareQueue, share) }));
      services.emitDeepLink(SHARE_DEEP_LINK);
    },
    setPlusActive: isPlusActive => device.setState({ isPlusActive }),
    setNetworkStatus: status => device.setState({ isOnline: status === 'online' }),
    setNotificationPermission(notificationPermission) {
      device.setState({ notificationPermission });
      // The permission changes in system settings, from which the user returns to the app.
      services.emitAppStateChange('active');
    },
    setPageHtml: (url, html) =>
      device.setState(state => ({ pageHtmlByUrl: { ...state.pageHtmlByUrl, [url]: html } })),
    emitAppStateChange: services.emitAppStateChange,
    runBackgroundTask: services.runBackgroundTask,
    getWidgetSnapshot: () => device.getState().widgetSnapshot,
  };
}
