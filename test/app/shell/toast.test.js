import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { renderApp } from '../../support/renderApp';
import { setWindow } from '../../support/window';

test('with large text, Undo can be dismissed without undoing', async () => {
  setWindow({ fontScale: 2 });
  const services = await createDiary();
  await renderApp({ services });
  await pressButton('Start');

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(await readFindings(services)).toHaveLength(1);
});

test.each([
  [568, { top: 8 }],
  [844, { bottom: 140 }],
])('on a screen %i pt high, Undo is at %j', async (height, expectedStyle) => {
  setWindow({ height });
  await renderApp({ services: await createDiary() });

  await pressButton('Start');

  expect(screen.UNSAFE_getByProps({ role: 'status' }).children[0]).toHaveStyle(expectedStyle);
});
