import fc from 'fast-check';

import { loadSetup } from '../../../actions/setup/loadSetup';
import { saveSetup } from '../../../actions/setup/saveSetup';
import { FIELD_TYPE_ICONS } from '../../../constants/fieldTypes';
import { hasOptions } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { createModule, editModule, findAmbiguousRenames } from '../../../lib/modules/editModule';
import { createModuleForm, parseModuleForm } from '../../../lib/modules/moduleForm';
import {
  activateModule,
  deactivateModule,
  findModule,
  isUnusedCustomModule,
  removeModule,
} from '../../../lib/modules/setup';
import { createCommand, indexArbitrary } from './createCommand';
import {
  addModelModule,
  createLabel,
  editModelModule,
  isUnusedCustom,
  selectItem,
} from './diaryModel';

const measureArbitraries = {
  fieldType: fc.constantFrom(...Object.keys(FIELD_TYPE_ICONS)),
  unit: fc.constantFrom('ml', 'l'),
};

const listNumbers = (model) => model.modules.filter(({ fieldType }) => fieldType === 'number');
const listChoices = (model) => model.modules.filter(({ fieldType }) => hasOptions(fieldType));
const toOptionRow = ({ label }) => ({ code: null, label });

async function changeSetup({ services }, scope, getNextSetup) {
  const setup = await services.database.read((connection) => loadSetup(connection, { scope }));
  await saveSetup(services, getNextSetup(setup));
}

/** Does what the module editor does, and answers its question about a new label. */
function submitModuleForm(app, { scope, key }, getChanges, isNewItem = false) {
  const { t, formatter } = app;
  return changeSetup(app, scope, (setup) => {
    const original = findModule(setup, key) ?? null;
    const form = createModuleForm(original && describeModule(original, t), formatter);
    const changedForm = { ...form, ...getChanges(form) };
    const { fields: values } = parseModuleForm(changedForm, formatter.decimalSeparator);
    if (!original) return createModule(setup, values);
    const { isLabelRenamed } = findAmbiguousRenames(setup, original, values, t);
    return editModule(setup, original, values, t, { isNewModule: isLabelRenamed && isNewItem });
  });
}

function createMeasure(model, { fieldType, unit }) {
  const labels = hasOptions(fieldType) ? [1, 2, 3].map(() => createLabel(model)) : [];
  const options = labels.map((label) => ({ label }));
  return {
    fields: {
      fieldType,
      unit: fieldType === 'number' ? unit : null,
      min: null,
      max: null,
      options,
    },
    formChanges: { fieldType, unit, min: '', max: '', options: options.map(toOptionRow) },
  };
}

async function addModule(model, app, { scope, ...measure }) {
  const { fields, formChanges } = createMeasure(model, measure);
  addModelModule(model, { ...fields, scope });
  await submitModuleForm(app, { scope }, () => ({ ...formChanges, label: createLabel(model) }));
}

async function changeMeasure(model, app, { index, ...measure }) {
  const module = selectItem(model.modules, index);
  const { fields, formChanges } = createMeasure(model, measure);
  editModelModule(model, module, fields, false);
  await submitModuleForm(app, module, () => formChanges);
}

async function renameModule(model, app, { index, isNewItem }) {
  const module = selectItem(model.modules, index);
  editModelModule(model, module, {}, isNewItem);
  await submitModuleForm(app, module, () => ({ label: createLabel(model) }), isNewItem);
}

async function changeMaximum(model, app, { index, max }) {
  const module = selectItem(listNumbers(model), index);
  editModelModule(model, module, { max }, false);
  await submitModuleForm(app, module, () => ({ max: String(max) }));
}

/** Removes the first option, renames the second and appends a new one. */
async function changeOptions(model, app, { index }) {
  const module = selectItem(listChoices(model), index);
  const [, renamedOption, keptOption] = module.options;
  const newOption = { label: createLabel(model) };
  renamedOption.label = createLabel(model);
  editModelModule(model, module, { options: [renamedOption, keptOption, newOption] }, false);
  await submitModuleForm(app, module, ({ options: [, renamedRow, keptRow] }) => ({
    options: [{ ...renamedRow, label: renamedOption.label }, keptRow, toOptionRow(newOption)],
  }));
}

async function toggleModule(model, app, { index }) {
  const module = selectItem(model.modules, index);
  const toggleKey = module.isActive ? deactivateModule : activateModule;
  module.isActive = !module.isActive;
  await changeSetup(app, module.scope, (setup) => toggleKey(setup, module.key));
}

async function deleteIfOffered(model, app, { index }) {
  const module = selectItem(model.modules, index);
  if (isUnusedCustom(model, module)) model.modules.splice(model.modules.indexOf(module), 1);
  await changeSetup(app, module.scope, (setup) =>
    isUnusedCustomModule(setup, findModule(setup, module.key))
      ? removeModule(setup, module.key)
      : setup,
  );
}

function hasOtherActiveDailyModule(model, { index }) {
  const selectedModule = selectItem(model.modules, index);
  return model.modules.some(
    (module) => module !== selectedModule && module.isActive && module.scope === 'daily',
  );
}

const index = indexArbitrary;

export const MODULE_COMMANDS = [
  createCommand({ scope: fc.constant('daily'), ...measureArbitraries }, addModule),
  createCommand({ scope: fc.constant('episode'), ...measureArbitraries }, addModule),
  createCommand({ index, ...measureArbitraries }, changeMeasure),
  createCommand({ index, isNewItem: fc.boolean() }, renameModule),
  createCommand({ index, max: fc.integer({ min: 1, max: 150 }) }, changeMaximum),
  createCommand({ index }, changeOptions, (model) => listChoices(model).length > 0),
  createCommand({ index }, toggleModule, hasOtherActiveDailyModule),
  createCommand({ index }, deleteIfOffered, hasOtherActiveDailyModule),
];
