import {
  activateModule,
  addCustomModule,
  createSetup,
  deactivateModule,
  findModule,
  groupInactiveModules,
  hasSetupChanges,
  moveModule,
  rebaseSetup,
  removeModule,
  updateModule,
} from '../../../lib/modules/setup';

function buildSetup(activeKeys, usedKeys = []) {
  return createSetup({ scope: 'daily', storedModules: [], activeKeys, usedKeys });
}

const listWeightKeys = (modules) =>
  modules.map(({ key }) => key).filter((key) => key.startsWith('weight'));

test.each([
  [0, 2, ['sleep', 'mood', 'pain']],
  [2, 0, ['mood', 'pain', 'sleep']],
])('moveModule from index %i to %i gives %j', (fromIndex, toIndex, expectedKeys) => {
  expect(moveModule(buildSetup(['pain', 'sleep', 'mood']), fromIndex, toIndex).activeKeys).toEqual(
    expectedKeys,
  );
});

test('replacing a module with an active one leaves no duplicate', () => {
  const setup = buildSetup(['weight_kg', 'pain', 'weight_lb']);

  expect(activateModule(setup, 'weight_lb', 'weight_kg').activeKeys).toEqual(['weight_lb', 'pain']);
});

test('adding and removing a custom module is no change', () => {
  const setup = buildSetup(['pain']);

  const draftSetup = removeModule(
    addCustomModule(setup, { label: 'Rash', fieldType: 'scale' }),
    'custom_1',
  );

  expect(hasSetupChanges(setup, draftSetup)).toBe(false);
});

test.each([
  ['DE', ['pain'], ['weight_kg']],
  ['US', ['pain'], ['weight_lb']],
  ['US', ['weight_kg'], []],
])('region %s with %j active is offered %j', (regionCode, activeKeys, expectedKeys) => {
  const { availableModules } = groupInactiveModules(buildSetup(activeKeys), regionCode);

  expect(listWeightKeys(availableModules)).toEqual(expectedKeys);
});

test('a used module is archived in any region', () => {
  const { archivedModules } = groupInactiveModules(buildSetup(['pain'], ['weight_lb']), 'DE');

  expect(listWeightKeys(archivedModules)).toEqual(['weight_lb']);
});

test('rebaseSetup keeps unsaved changes and appends the newly stored modules', () => {
  const previousSetup = buildSetup(['pain', 'mood']);
  const draftSetup = addCustomModule(deactivateModule(previousSetup, 'mood'), {
    label: 'Rash',
    fieldType: 'scale',
  });

  const { activeKeys } = rebaseSetup(
    draftSetup,
    previousSetup,
    buildSetup(['pain', 'mood', 'naps']),
  );

  expect(activeKeys).toEqual(['pain', 'custom_1', 'naps']);
});

describe('rebaseSetup after pain was stored with a new label', () => {
  const previousSetup = buildSetup(['pain']);
  const renamePain = (label) =>
    updateModule(previousSetup, { ...findModule(previousSetup, 'pain'), label });

  test.each([
    ['takes the stored label if the draft has not edited pain', previousSetup, 'Stored'],
    ["keeps the draft's own label", renamePain('Typed'), 'Typed'],
  ])('%s', (_, draftSetup, expectedLabel) => {
    const setup = rebaseSetup(draftSetup, previousSetup, renamePain('Stored'));

    expect(findModule(setup, 'pain').label).toBe(expectedLabel);
  });
});
