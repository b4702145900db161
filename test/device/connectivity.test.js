import { NativeModules } from 'react-native';

import { createConnectivity } from '../../device/connectivity';

// The real NetInfo library runs here. Like iOS, its native module reports no reachability.
test('reading and observing the connection sends no reachability request', async () => {
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const connectivity = createConnectivity();

  const unsubscribe = connectivity.subscribe(() => {});
  const isConnected = await connectivity.isConnected();
  unsubscribe();

  expect(isConnected).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
