import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { HOUR_MS } from '../../src/domain/time/duration';
import type { DevControls } from '../devControls';
import { BILLING_OUTCOMES } from '../fakes/fakeDevice';
import { buildProductPage, SAMPLE_PRODUCTS, SAMPLE_SHARES } from '../samples/sampleProducts';
import { CheckboxField, SelectField } from './Fields';

const CLOCK_STEP_HOURS = [1, 12, 24, 72];
const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function DeviceControls({ controls }: { controls: DevControls }): ReactElement {
  const { device } = controls;
  const state = useStore(device);
  return (
    <>
      <h2>Advance the clock (now +{Math.round(state.clockOffsetMs / HOUR_MS)} h)</h2>
      {CLOCK_STEP_HOURS.map(hours => (
        <button key={hours} onClick={() => controls.advanceClock(hours * HOUR_MS)}>
          +{hours} h
        </button>
      ))}

      <h2>Share into the app</h2>
      {Object.entries(SAMPLE_SHARES).map(([name, payload]) => (
        <button key={name} onClick={() => controls.enqueueSharePayload(payload)}>
          {name}
        </button>
      ))}

      <h2>Store</h2>
      <CheckboxField
        label="Plus active"
        value={state.isPlusActive}
        onChange={controls.setPlusActive}
      />
      <CheckboxField
        label="Trial available"
        value={state.isTrialAvailable}
        onChange={isTrialAvailable => device.setState({ isTrialAvailable })}
      />
      <SelectField
        label="Billing outcome"
        options={BILLING_OUTCOMES}
        value={state.billingOutcome}
        onChange={billingOutcome => device.setState({ billingOutcome })}
      />

      <h2>Phone</h2>
      <CheckboxField
        label="Online"
        value={state.isOnline}
        onChange={isOnline => device.setState({ isOnline })}
      />
      <SelectField
        label="Notification permission"
        options={PERMISSIONS}
        value={state.notificationPermission}
        onChange={controls.setNotificationPermission}
      />
      <SelectField
        label="Camera permission"
        options={PERMISSIONS}
        value={state.cameraPermission}
        onChange={cameraPermission => device.setState({ cameraPermission })}
      />
      <SelectField
        label="Storage fault"
        options={['none', 'read', 'write'] as const}
        value={state.storageFault}
        onChange={storageFault => device.setState({ storageFault })}
      />

      <h2>Prices on the sample pages</h2>
      {[SAMPLE_PRODUCTS.espressoMaker, SAMPLE_PRODUCTS.headphones].map(product => (
        <label key={product.url}>
          {product.title}
          <input
            type="number"
            defaultValue={product.price}
            onChange={event =>
              controls.setPageHtml(
                product.url,
                buildProductPage({ ...product, price: Number(event.target.value) }),
              )
            }
          />
        </label>
      ))}
      <button onClick={controls.runBackgroundTask}>Run the background task</button>
      <button onClick={() => controls.emitAppStateChange('active')}>Return to the app</button>

      <details>
        <summary>Widget snapshot</summary>
        <pre>{JSON.stringify(state.widgetSnapshot, null, 2)}</pre>
      </details>
    </>
  );
}
