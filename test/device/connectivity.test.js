import { NativeModules } from 'react-native';

/** Runs the real NetInfo library, which reads its native module's methods when it loads. */
function createConnectivityOnWifi() {
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    // iOS reports no isInternetReachable, which is what makes NetInfo send its own request.
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  });
  return jest.requireActual('../../device/connectivity').createConnectivity();
}

test('reading and observing the connection sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const connectivity = createConnectivityOnWifi();

  const unsubscribe = connectivity.subscribe(() => {});
  const isConnected = await connectivity.isConnected();
  unsubscribe();

  expect(isConnected).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
