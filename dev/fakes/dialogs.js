import { useSyncExternalStore } from 'react';

import { createEmitter } from './createEmitter';
import { SystemAlert } from './SystemAlert';

// Android's Alert drops every button after the third.
const MAX_BUTTON_COUNT = 3;

/** Render DialogHost beside the app. It shows the oldest unanswered dialog. */
export function createFakeDialogs() {
  const emitter = createEmitter();
  const queue = [];

  function choose(dialog) {
    const buttonCount = dialog.buttons.length;
    if (buttonCount > MAX_BUTTON_COUNT) {
      throw new Error(`buttons holds at most ${MAX_BUTTON_COUNT} items, not ${buttonCount}`);
    }
    return new Promise((resolve) => {
      queue.push({ dialog, resolve });
      emitter.emit();
    });
  }

  function answerDialog(buttonId) {
    queue.shift().resolve(buttonId);
    emitter.emit();
  }

  function DialogHost() {
    const request = useSyncExternalStore(emitter.subscribe, () => queue[0]);
    return request && <SystemAlert testID="dialog" {...request.dialog} onChoose={answerDialog} />;
  }

  /** Drops the open dialogs unanswered, as the end of the process does. */
  const discardAll = () => void queue.splice(0);

  return { choose, DialogHost, discardAll };
}
