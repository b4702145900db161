import NetInfo from '@react-native-community/netinfo';

// isConnected is null while the state is unknown; a request then finds out.
const isOnline = (state) => state.isConnected !== false;

export function createConnectivity() {
  // By default NetInfo on iOS requests clients3.google.com every minute from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isOnline(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
