import { AppState } from 'react-native';

const pendingSystemUiCalls = new Set();

/** Runs a task that presents a camera, picker, prompt or share sheet. */
export async function showSystemUi(task) {
  const callId = Symbol();
  pendingSystemUiCalls.add(callId);
  try {
    return await task();
  } finally {
    pendingSystemUiCalls.delete(callId);
  }
}

/** A picker's promise never settles once Android has destroyed the activity that opened it. */
export function resetSystemUiState() {
  pendingSystemUiCalls.clear();
}

export const lifecycle = {
  isSystemUiOpen: () => pendingSystemUiCalls.size > 0,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
