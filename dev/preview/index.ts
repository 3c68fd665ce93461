import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { registerApp } from '../../src/registerApp';
import { createClock } from '../../src/services/device/createClock';
import { createDevControls } from '../devControls';
import { createFakeServices } from '../fakes/fakeServices';
import { browserFileHost } from './browserFileHost';
import { createPhoneFrame } from './PhoneFrame';
import { readPreviewOptions } from './previewOptions';
import { loadPreviewState } from './previewState';
import { simulateTextScale } from './simulateTextScale';

async function startPreview(): Promise<void> {
  const { appInfo, scenarioName, textScale } = readPreviewOptions();
  const { device, storage } = await loadPreviewState(scenarioName);
  const services = createFakeServices(device, {
    appInfo,
    baseClock: createClock(),
    storage,
    fileHost: browserFileHost,
  });
  if (textScale !== 1) {
    simulateTextScale(textScale);
  }
  registerApp(services, createPhoneFrame(device, services));
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
  window.devControls = createDevControls(device, services);
  window.parent.postMessage('devControlsReady');
}

startPreview();
