import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createTestEnvironment, flushPromises, type TestOptions } from './testEnvironment';

/** Runs something that the system rather than the user does, and waits for the app to react. */
export async function simulateEvent(raiseEvent: () => unknown) {
  await act(async () => {
    await raiseEvent();
    await flushPromises();
  });
}

/** Renders the UI in a process from `createTestEnvironment`. Timers run only when advanced. */
export async function renderProcess(appProcess) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await renderAsync(
    <SafeAreaProvider>
      <App store={appProcess.store} />
    </SafeAreaProvider>,
  );
  await act(flushPromises);
  return { ...appProcess, user: userEvent.setup() };
}

/** Renders the whole app on a simulated phone. `restart` kills it and launches it again. */
export async function renderApp(options: TestOptions = {}) {
  const { startProcess } = await createTestEnvironment(options);

  async function restart() {
    await screen.unmountAsync();
    return { ...(await renderProcess(startProcess())), restart };
  }
  return { ...(await renderProcess(startProcess())), restart };
}
