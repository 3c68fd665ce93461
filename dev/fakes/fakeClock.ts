import type { Clock } from '../../src/services/clock.service';
import { createEmitter } from '../../src/libs/utils/emitter';
import { subscribeToField, type FakeDevice } from './fakeDevice';

export function createFixedClock(nowMs: number): Clock {
  return { getNowMs: () => nowMs, onTick: createEmitter().subscribe };
}

/** Runs `clockOffsetMs` ahead of `baseClock`, and also ticks when that offset changes. */
export function createFakeClock(device: FakeDevice, baseClock: Clock): Clock {
  const ticks = createEmitter();
  baseClock.onTick(ticks.emit);
  subscribeToField(device, 'clockOffsetMs', () => ticks.emit());
  return {
    getNowMs: () => baseClock.getNowMs() + device.getState().clockOffsetMs,
    onTick: ticks.subscribe,
  };
}

export function advanceClock(device: FakeDevice, durationMs: number): void {
  device.setState(state => ({ clockOffsetMs: state.clockOffsetMs + durationMs }));
}
