import { HouseAd } from '../../components/HouseAd';
import type { Services } from '../services';
import { createAppStateMonitor } from './createAppStateMonitor';
import { createBackgroundTaskScheduler } from './createBackgroundTaskScheduler';
import { createBilling } from './createBilling';
import { createBrowser } from './createBrowser';
import { createCamera } from './createCamera';
import { createClock } from './createClock';
import { createConnectivity } from './createConnectivity';
import { createFileTransfer } from './createFileTransfer';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLinking } from './createLinking';
import { createNativeAppearance } from './createNativeAppearance';
import { createNotifier } from './createNotifier';
import { createPageFetcher } from './createPageFetcher';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createPhotoStorage } from './createPhotoStorage';
import { createShareReceiver } from './createShareReceiver';
import { createSplashScreen } from './createSplashScreen';
import { createWidget } from './createWidget';
import { getAppInfo } from './getAppInfo';
import NativeWantwaitBilling from './specs/NativeWantwaitBilling';
import NativeWantwaitBrowserData from './specs/NativeWantwaitBrowserData';
import NativeWantwaitHeadlessTaskAndroid from './specs/NativeWantwaitHeadlessTaskAndroid';
import NativeWantwaitShareQueue from './specs/NativeWantwaitShareQueue';
import NativeWantwaitWidget from './specs/NativeWantwaitWidget';

/**
 * Call once, at module level: a headless launch renders nothing, and it delivers its notification
 * event as soon as the bundle has been evaluated.
 */
export function createDeviceServices(): Services {
  return {
    AdSlot: HouseAd,
    appInfo: getAppInfo(),
    appState: createAppStateMonitor(),
    backgroundTask: createBackgroundTaskScheduler(NativeWantwaitHeadlessTaskAndroid),
    billing: createBilling(NativeWantwaitBilling),
    browser: createBrowser(NativeWantwaitBrowserData),
    camera: createCamera(),
    clock: createClock(),
    connectivity: createConnectivity(),
    fileTransfer: createFileTransfer(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    linking: createLinking(),
    nativeAppearance: createNativeAppearance(),
    notifier: createNotifier(),
    pageFetcher: createPageFetcher(),
    photoLibrary: createPhotoLibrary(),
    photoStorage: createPhotoStorage(),
    shareReceiver: createShareReceiver(NativeWantwaitShareQueue),
    splashScreen: createSplashScreen(),
    widget: createWidget(NativeWantwaitWidget),
  };
}
