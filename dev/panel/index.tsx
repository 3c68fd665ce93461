import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { CURRENCIES_BY_LOCALE } from '../preview/previewOptions';
import { SCENARIOS } from '../scenarios/scenarios';
import { DeviceControls } from './DeviceControls';
import { SelectField } from './Fields';

const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;

function restartApp(parameters: Record<string, string>): void {
  phoneFrame.src = `/app?${new URLSearchParams(parameters)}`;
}

/** Each time its frame loads, the app replaces its controls and posts a message. */
function subscribeToControls(onChange: () => void): () => void {
  window.addEventListener('message', onChange);
  return () => window.removeEventListener('message', onChange);
}

function Panel(): ReactElement {
  const controls = useSyncExternalStore(
    subscribeToControls,
    () => phoneFrame.contentWindow?.devControls,
  );
  const [options, setOptions] = useState({ locale: 'en-US', textScale: '1' });

  function changeOptions(changes: Partial<typeof options>): void {
    setOptions({ ...options, ...changes });
    restartApp({ ...options, ...changes });
  }

  return (
    <>
      <h1>Wantwait preview</h1>
      <p>
        Add an item with + or share a product, advance the clock by 72 hours, then tap the
        notification.
      </p>
      <h2>Reset to a scenario</h2>
      {Object.keys(SCENARIOS).map(scenario => (
        <button key={scenario} onClick={() => restartApp({ ...options, scenario })}>
          {scenario}
        </button>
      ))}
      {controls && <DeviceControls controls={controls} />}
      <h2>System settings</h2>
      <SelectField
        label="Locale"
        options={Object.keys(CURRENCIES_BY_LOCALE)}
        value={options.locale}
        onChange={locale => changeOptions({ locale })}
      />
      <SelectField
        label="Text scale"
        options={['1', '1.5', '2']}
        value={options.textScale}
        onChange={textScale => changeOptions({ textScale })}
      />
    </>
  );
}

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
