import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton, pressRadio } from './controls';
import { createDiary } from './diary';
import { renderApp } from './renderApp';

export async function renderHome(services) {
  await renderApp({ services });
  await screen.findByRole('button', { name: 'New entry' });
  return services;
}

/** Launches the app with createDiary(options), and opens today's editor. */
export async function renderEditor(options) {
  const services = await renderHome(await createDiary(options));
  await pressButton('New entry');
  return services;
}

export async function saveTodayWithPain(pain) {
  await pressButton('New entry');
  await pressRadio(`Pain ${pain}`);
  await pressButton('Save');
}

/** Scopes queries to the card of one module. */
export function withinField(moduleKey) {
  return within(screen.getByTestId(`field-${moduleKey}`));
}

const createLayoutEvent = (y, height) => ({
  nativeEvent: { layout: { x: 0, y, width: 390, height } },
});

/**
 * Reports a layout to the editor's list, which until then mounts only its first fields. Each
 * mounted field is 100 high, in a viewport of 600.
 */
export async function layOutFields() {
  const list = screen.getByTestId('entry-fields');
  const fields = screen.getAllByTestId(/^field-/);
  for (const [index, field] of fields.entries()) {
    await fireEventAsync(field, 'layout', createLayoutEvent(index * 100, 100));
  }
  await fireEventAsync(list, 'layout', createLayoutEvent(0, 600));
  await fireEventAsync(list, 'contentSizeChange', 390, fields.length * 100);
}
