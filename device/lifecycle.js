import { AppState } from 'react-native';

let openSystemUiCount = 0;

/** Runs a task that presents a camera, picker, prompt or share sheet. */
export async function showSystemUi(task) {
  openSystemUiCount += 1;
  try {
    return await task();
  } finally {
    openSystemUiCount -= 1;
  }
}

export const lifecycle = {
  getState: () => AppState.currentState,
  isSystemUiOpen: () => openSystemUiCount > 0,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
