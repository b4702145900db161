import { createEmitter } from './createEmitter';

export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe: emitter.subscribe,

    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      emitter.emit(isConnected);
    },
  };
}
