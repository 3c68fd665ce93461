import { createDevControls } from '../../dev/devControls';
import { createFixedClock } from '../../dev/fakes/fakeClock';
import { createFakeDevice, type FakeDeviceState } from '../../dev/fakes/fakeDevice';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createMemoryStorage } from '../../dev/fakes/fakeStorage';
import type { AppInfo } from '../../src/services/appInfo.service';
import type { Services } from '../../src/services/services';
import { createRepository } from '../../src/storage/repository';
import { createAppStore } from '../../src/store/appStore';
import { registerBackgroundHandlers } from '../../src/store/backgroundHandlers';
import { buildData, NOW_MS, type DataOverrides } from './builders';

const APP_INFO = {
  version: '1.0.0',
  locale: 'en-US',
  localeCurrency: 'USD',
  uses24HourClock: false,
};

export interface TestOptions extends DataOverrides {
  /** Raw storage entries instead of data. `{}` is a fresh install. */
  storedEntries?: Record<string, string>;
  device?: Partial<FakeDeviceState>;
  appInfo?: Partial<AppInfo>;
  services?: Partial<Services>;
}

/** A simulated phone with stored data. Each `startProcess` is a launch with an unloaded store. */
export async function createTestEnvironment(options: TestOptions = {}) {
  const {
    storedEntries,
    device: deviceState,
    appInfo,
    services: serviceOverrides,
    ...data
  } = options;
  const device = createFakeDevice({ isPlusActive: data.settings?.isPlus ?? false, ...deviceState });
  const storage = createMemoryStorage(storedEntries);
  if (storedEntries === undefined) {
    await createRepository(storage).saveData(buildData(data));
  }

  function startProcess() {
    const services = {
      ...createFakeServices(device, {
        appInfo: { ...APP_INFO, ...appInfo },
        baseClock: createFixedClock(NOW_MS),
        storage,
      }),
      ...serviceOverrides,
    };
    const store = createAppStore(services);
    registerBackgroundHandlers(store);
    return { store, services, device, storage, controls: createDevControls(device, services) };
  }

  return { device, storage, startProcess };
}

/** A loaded store with no UI. `restart` loads another one from the same simulated phone. */
export async function createLoadedStore(options: TestOptions = {}) {
  const { startProcess } = await createTestEnvironment(options);

  async function launchStore() {
    const appProcess = startProcess();
    await appProcess.store.loadData();
    await appProcess.store.synchronizeChanges();
    return { ...appProcess, actions: appProcess.store.actions, restart: launchStore };
  }
  return launchStore();
}

/** Resolves once every promise callback that needs no timer has run. */
export function flushPromises() {
  return new Promise(resolve => jest.requireActual('timers').setImmediate(resolve));
}
