import type { AdSlot } from './adSlot.service';
import type { AppInfo } from './appInfo.service';
import type { AppStateMonitor } from './appState.service';
import type { BackgroundTaskScheduler } from './backgroundTask.service';
import type { Billing } from './billing.service';
import type { Browser } from './browser.service';
import type { Camera } from './camera.service';
import type { Clock } from './clock.service';
import type { Connectivity } from './connectivity.service';
import type { FileTransfer } from './fileTransfer.service';
import type { Haptics } from './haptics.service';
import type { KeyValueStorage } from './keyValueStorage.service';
import type { Linking } from './linking.service';
import type { NativeAppearance } from './nativeAppearance.service';
import type { Notifier } from './notifier.service';
import type { PageFetcher } from './pageFetcher.service';
import type { PhotoLibrary } from './photoLibrary.service';
import type { PhotoStorage } from './photoStorage.service';
import type { ShareReceiver } from './shareReceiver.service';
import type { SplashScreen } from './splashScreen.service';
import type { Widget } from './widget.service';

/** Everything that needs the phone. An entry point creates it and hands it to the store and App. */
export interface Services {
  AdSlot: AdSlot;
  appInfo: AppInfo;
  appState: AppStateMonitor;
  backgroundTask: BackgroundTaskScheduler;
  billing: Billing;
  browser: Browser;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  nativeAppearance: NativeAppearance;
  notifier: Notifier;
  pageFetcher: PageFetcher;
  photoLibrary: PhotoLibrary;
  photoStorage: PhotoStorage;
  shareReceiver: ShareReceiver;
  splashScreen: SplashScreen;
  widget: Widget;
}
