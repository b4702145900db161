import { NativeModules } from 'react-native';

/** Loads the real NetInfo library, above a native module that reports nativeState. */
function loadConnectivity(nativeState) {
  NativeModules.RNCNetInfo = {
    getCurrentState: async () => nativeState,
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  return require('../../device/connectivity').createConnectivity();
}

test('reading and observing the connection sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const connectivity = loadConnectivity({ type: 'wifi', isConnected: true });

  const unsubscribe = connectivity.subscribe(() => {});
  const isConnected = await connectivity.isConnected();
  unsubscribe();

  expect(isConnected).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
