import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage.service';
import { createRepository } from '../../src/storage/repository';
import { buildData } from '../../test/support/builders';
import { createFakeDevice, type FakeDevice, type FakeDeviceState } from '../fakes/fakeDevice';
import { getSampleImageUri, SAMPLE_IMAGE_NAMES } from '../samples/sampleImages';
import { SAMPLE_PAGES } from '../samples/sampleProducts';
import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';

const DEVICE_STATE_KEY = 'wantwait-preview-device';
const NETWORK_DELAY_MS = 400;

/** Restores the simulated phone from the browser's storage, or resets it to a scenario. */
export async function loadPreviewState(
  scenarioName: ScenarioName | null,
): Promise<{ device: FakeDevice; storage: KeyValueStorage }> {
  const storage = createAsyncStorage('wantwait');
  const savedJson = scenarioName === null ? localStorage.getItem(DEVICE_STATE_KEY) : null;
  const device = createFakeDevice(JSON.parse(savedJson ?? '{}'));
  device.subscribe(state => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
  if (savedJson === null) {
    await storage.clear();
    device.setState(await installScenario(scenarioName ?? 'first-run', storage));
  }
  return { device, storage };
}

async function installScenario(
  scenarioName: ScenarioName,
  storage: KeyValueStorage,
): Promise<Partial<FakeDeviceState>> {
  const network = { pageHtmlByUrl: SAMPLE_PAGES, networkDelayMs: NETWORK_DELAY_MS };
  const nowMs = Date.now();
  const overrides = SCENARIOS[scenarioName](nowMs);
  if (overrides === null) {
    return { ...network, notificationPermission: 'undetermined' };
  }
  const data = buildData(overrides, nowMs);
  await createRepository(storage).saveData(data);
  return {
    ...network,
    isPlusActive: data.settings.isPlus,
    photoUrisByPath: Object.fromEntries(
      SAMPLE_IMAGE_NAMES.map(name => [`${name}.png`, getSampleImageUri(name)]),
    ),
  };
}
