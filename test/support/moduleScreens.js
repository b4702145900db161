import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, pressRadio } from './controls';

/** Opens Module setup from the tabs. */
export async function openModuleSetup() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Modules/);
  await screen.findByRole('button', { name: 'Add your own item' });
}

/** Fills in a new item from Module setup and presses Done. texts is keyed by field label. */
export async function addCustomItem(fieldTypeName, texts) {
  await pressButton(/^Add your own/);
  await pressRadio(fieldTypeName);
  for (const [label, text] of Object.entries(texts)) await enterText(label, text);
  await pressButton('Done');
}
