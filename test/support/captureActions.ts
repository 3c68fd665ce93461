import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_PAGES } from '../../dev/samples/sampleProducts';
import { renderApp, simulateEvent } from './renderApp';
import type { TestOptions } from './testEnvironment';
import { pressButton } from './userActions';

/** Renders the app on a phone that can reach the sample shops. */
export function renderAppWithShops(options: TestOptions = {}) {
  return renderApp({ ...options, device: { pageHtmlByUrl: SAMPLE_PAGES, ...options.device } });
}

export async function sharePayload(controls, payload) {
  await simulateEvent(() => controls.enqueueSharePayload(payload));
  await simulateEvent(() => controls.emitAppStateChange('active'));
}

export function fireFieldEvent(label: string, eventName: string) {
  return simulateEvent(() => fireEvent(screen.getByLabelText(label), eventName));
}

export async function closeForm(choice: 'Keep draft' | 'Discard' | 'Keep editing') {
  await pressButton('Close');
  await pressButton(choice);
}

export function getFormValues() {
  const [title, price, link] = ['Title', 'Price', 'Link'].map(
    label => screen.getByLabelText(label).props.value,
  );
  return { title, price, link };
}
