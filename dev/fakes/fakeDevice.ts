import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SharePayload } from '../../src/domain/share/sharePayload';
import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import type { LocalNotification } from '../../src/services/notifier.service';
import type { PermissionStatus } from '../../src/services/permissionStatus';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { getSampleImageUri } from '../samples/sampleImages';

export const BILLING_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
  'offline',
  'noResponse',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface QueuedShare extends SharePayload {
  /** The page that Safari would pass along. */
  html?: string;
}

interface SharedFile {
  name: string;
  mimeType: string;
  /** One character per byte. */
  content: string;
}

/** The simulated phone: everything that the fakes read and record. It is plain JSON. */
export interface FakeDeviceState {
  clockOffsetMs: number;
  isOnline: boolean;
  storageFault: 'none' | 'read' | 'write';

  isPlusActive: boolean;
  isTrialAvailable: boolean;
  billingOutcome: BillingOutcome;

  /** What the user answers when the system asks for a permission. */
  permissionAnswer: 'granted' | 'denied';
  notificationPermission: PermissionStatus;
  scheduledNotifications: (LocalNotification & { atMs: number })[];
  deliveredNotifications: LocalNotification[];

  cameraPermission: PermissionStatus;
  hasCamera: boolean;
  /** The photo that the user picks from the library, or null when they cancel. */
  libraryPhotoUri: string | null;
  photoUrisByPath: Record<string, string>;
  temporaryPhotoUris: string[];

  shareOutcome: 'shared' | 'cancelled';
  sharedFiles: SharedFile[];
  /** The file that the user picks, with one character per byte, or null when they cancel. */
  pickedFileContent: string | null;

  shareQueue: QueuedShare[];
  pageHtmlByUrl: Record<string, string>;
  networkDelayMs: number;
  requestedUrls: string[];
  hasBrowserData: boolean;

  widgetSnapshot: WidgetSnapshot | null;
  /** URLs and system screens that the app has opened outside itself. */
  externalDestinations: string[];
  hapticCount: number;
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    clockOffsetMs: 0,
    isOnline: true,
    storageFault: 'none',
    isPlusActive: false,
    isTrialAvailable: true,
    billingOutcome: 'purchased',
    permissionAnswer: 'granted',
    notificationPermission: 'granted',
    scheduledNotifications: [],
    deliveredNotifications: [],
    cameraPermission: 'undetermined',
    hasCamera: true,
    libraryPhotoUri: getSampleImageUri('satchel'),
    photoUrisByPath: {},
    temporaryPhotoUris: [],
    shareOutcome: 'shared',
    sharedFiles: [],
    pickedFileContent: null,
    shareQueue: [],
    pageHtmlByUrl: {},
    networkDelayMs: 0,
    requestedUrls: [],
    hasBrowserData: false,
    widgetSnapshot: null,
    externalDestinations: [],
    hapticCount: 0,
    ...overrides,
  }));
}

export function subscribeToField<Field extends keyof FakeDeviceState>(
  device: FakeDevice,
  field: Field,
  listener: (value: FakeDeviceState[Field]) => void,
): Unsubscribe {
  return device.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) {
      listener(state[field]);
    }
  });
}

export async function openExternalDestination(
  device: FakeDevice,
  destination: string,
): Promise<void> {
  device.setState(state => ({
    externalDestinations: [...state.externalDestinations, destination],
  }));
}

/** The system asks only once. Later requests return the first answer. */
export function answerPermissionRequest(
  device: FakeDevice,
  field: 'notificationPermission' | 'cameraPermission',
): PermissionStatus {
  if (device.getState()[field] === 'undetermined') {
    device.setState({ [field]: device.getState().permissionAnswer });
  }
  return device.getState()[field];
}
