import { createEmitter } from './createEmitter';

export function createFakeLifecycle() {
  const emitter = createEmitter();
  let state = 'active';
  let isSystemUiOpen = false;
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    isSystemUiOpen: () => isSystemUiOpen,

    setState(nextState) {
      state = nextState;
      emitter.emit(state);
    },
    setSystemUiOpen(isOpen) {
      isSystemUiOpen = isOpen;
    },
  };
}
