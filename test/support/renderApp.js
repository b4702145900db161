import { setImmediate } from 'node:timers';

import { act, configure, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../app/App';
import { createTestServices } from './createTestServices';
import { resetStores } from './stores';

// Timers run only when a test advances them, as findBy and waitFor do, so no result depends on the
// machine's speed. asyncUtilTimeout is therefore simulated time.
configure({ asyncUtilTimeout: 10_000 });
beforeEach(() => {
  // The recorded calls of React Native's mocks keep the component trees of earlier tests alive.
  jest.clearAllMocks();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});

/** Lets pending database calls and the renders that follow them finish. */
export function flushPromises() {
  return act(() => new Promise(setImmediate));
}

/** Completes work that yields to React through zero-delay timers, such as an export. */
export function flushTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

/**
 * Launches the whole app. Pass services from createTestDiary to start with stored data.
 * @returns {Promise<{services: object, remountApp: () => Promise<void>}>} remountApp simulates
 *   Android recreating the activity while the process lives on.
 */
export async function renderApp({ services = createTestServices() } = {}) {
  const { DialogHost } = services.dialogs;
  // As in index.js, each process has its own services object.
  const processServices = { ...services };
  let mountCount = 0;

  function createRoot() {
    mountCount += 1;
    return (
      <View>
        <App key={mountCount} services={processServices} />
        <DialogHost />
      </View>
    );
  }

  function remountApp() {
    screen.rerender(createRoot());
    return flushPromises();
  }

  render(createRoot());
  await flushPromises();
  return { services, remountApp };
}

/** Ends the simulated process. The database, files, secure storage and notifications remain. */
export async function terminateApp(services) {
  await flushPromises();
  screen.unmount();
  services.dialogs.discardAll();
  resetStores();
}

export async function restartApp(services) {
  await terminateApp(services);
  return renderApp({ services });
}

/** @param {'active' | 'inactive' | 'background'} state */
export async function setAppState(services, state) {
  act(() => services.lifecycle.setState(state));
  await flushPromises();
}
