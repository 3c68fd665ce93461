import type { AppInfo } from '../../src/services/appInfo.service';
import type { AppStateStatus } from '../../src/services/appState.service';
import type { Clock } from '../../src/services/clock.service';
import type { KeyValueStorage } from '../../src/services/keyValueStorage.service';
import type { Services } from '../../src/services/services';
import { createFakeNotifier, type FakeNotifier } from '../../test/support/fakeNotifier';
import { createEmitter } from '../../src/libs/utils/emitter';
import { FakeAdBanner } from './FakeAdBanner';
import { createFakeBilling } from './fakeBilling';
import { createFakeBrowser } from './fakeBrowser';
import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { openExternalDestination, type FakeDevice } from './fakeDevice';
import { createDeviceFileHost, type FakeFileHost } from './fakeFileHost';
import { createFakeFileTransfer, type FakeFileTransfer } from './fakeFileTransfer';
import { createFakeConnectivity, createFakePageFetcher } from './fakeNetwork';
import { createFakePhotoLibrary, createFakePhotoStorage } from './fakePhotos';
import { createFakeShareReceiver } from './fakeShareReceiver';
import { addStorageFaults } from './fakeStorage';

/** The services, with the means to raise the events that the system would. */
export interface FakeServices extends Services {
  fileTransfer: FakeFileTransfer;
  notifier: FakeNotifier;
  emitAppStateChange(status: AppStateStatus): void;
  emitDeepLink(url: string): void;
  runBackgroundTask(): Promise<void>;
}

interface FakeServicesOptions {
  appInfo: AppInfo;
  baseClock: Clock;
  storage: KeyValueStorage;
  fileHost?: FakeFileHost;
}

/** Creates the services of one app process. `device` and `storage` outlive it. */
export function createFakeServices(
  device: FakeDevice,
  { appInfo, baseClock, storage, fileHost = createDeviceFileHost(device) }: FakeServicesOptions,
): FakeServices {
  const clock = createFakeClock(device, baseClock);
  const fileTransfer = createFakeFileTransfer(fileHost);
  const appStateChanges = createEmitter<AppStateStatus>();
  const deepLinks = createEmitter<string>({ isBuffered: true });
  let backgroundTask: (() => Promise<void>) | null = null;
  const countHaptic = (): void =>
    device.setState(state => ({ hapticCount: state.hapticCount + 1 }));

  return {
    AdSlot: FakeAdBanner,
    appInfo,
    appState: { onChange: appStateChanges.subscribe },
    backgroundTask: {
      registerTask(task) {
        backgroundTask = task;
      },
    },
    billing: createFakeBilling(device),
    browser: createFakeBrowser(device),
    camera: createFakeCamera(device),
    clock,
    connectivity: createFakeConnectivity(device),
    fileTransfer,
    haptics: { playSuccess: countHaptic, playSelection: countHaptic },
    keyValueStorage: addStorageFaults(device, storage),
    linking: {
      onDeepLink: deepLinks.subscribe,
      openInSystemBrowser: url => openExternalDestination(device, url),
      openAppSettings: () => openExternalDestination(device, 'appSettings'),
    },
    nativeAppearance: { setAppearance() {} },
    notifier: createFakeNotifier(device, clock),
    pageFetcher: createFakePageFetcher(device),
    photoLibrary: createFakePhotoLibrary(device),
    photoStorage: createFakePhotoStorage(device, fileTransfer.readTemporaryFile),
    shareReceiver: createFakeShareReceiver(device),
    splashScreen: { hide() {} },
    widget: {
      writeSnapshot: async widgetSnapshot => device.setState({ widgetSnapshot }),
      clearSnapshot: async () => device.setState({ widgetSnapshot: null }),
    },
    emitAppStateChange: appStateChanges.emit,
    emitDeepLink: deepLinks.emit,
    runBackgroundTask: async () => backgroundTask?.(),
  };
}
