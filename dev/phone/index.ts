import '../../src/polyfills';
import { DevSettings } from 'react-native';
import { HOUR_MS } from '../../src/domain/time/duration';
import { registerApp } from '../../src/registerApp';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { createFakeBilling } from '../fakes/fakeBilling';
import { advanceClock, createFakeClock } from '../fakes/fakeClock';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createTimeShiftedNotifier } from './timeShiftedNotifier';

const device = createFakeDevice();
const services = createDeviceServices();

for (const hours of [1, 12, 72]) {
  DevSettings.addMenuItem(`Advance the clock by ${hours} h`, () =>
    advanceClock(device, hours * HOUR_MS),
  );
}
DevSettings.addMenuItem('Turn Plus on or off', () =>
  device.setState(state => ({ isPlusActive: !state.isPlusActive })),
);

registerApp({
  ...services,
  billing: createFakeBilling(device),
  clock: createFakeClock(device, services.clock),
  notifier: createTimeShiftedNotifier(device, services),
});
