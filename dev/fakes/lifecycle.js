import { createEmitter } from './createEmitter';

export function createFakeLifecycle() {
  const emitter = createEmitter();
  let isSystemUiOpen = false;
  return {
    subscribe: emitter.subscribe,
    isSystemUiOpen: () => isSystemUiOpen,

    setState: emitter.emit,
    setSystemUiOpen(isOpen) {
      isSystemUiOpen = isOpen;
    },
  };
}
