import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { describeModule } from '../../lib/modules/describeModule';
import { createModule, editModule, previewModule } from '../../lib/modules/editModule';
import { changeModuleForm, createModuleForm, parseModuleForm } from '../../lib/modules/moduleForm';
import { findModule, isUnusedCustomModule, removeModule } from '../../lib/modules/setup';
import { updateDraftSetup, useModuleSetupStore } from '../../store/moduleSetupStore';
import { useRenameQuestions } from './useRenameQuestions';

/** The form of one module, or of a new one without moduleKey. It changes only the draft setup. */
export function useModuleEditor({ scope, moduleKey }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const confirmAction = useConfirm();
  const askRenameQuestions = useRenameQuestions();

  // A snapshot, so that the screen does not change while it slides out after an edit.
  const [setup] = useState(() => useModuleSetupStore.getState()[scope].draftSetup);
  const original = findModule(setup, moduleKey) ?? null;
  const [initialForm] = useState(() =>
    createModuleForm(original && describeModule(original, t), formatter),
  );
  const [form, setForm] = useState(initialForm);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const hasChanges = !isEqual(form, initialForm);
  const leaveScreen = useLeaveGuard(hasChanges);
  const { values, errors = {} } = parseModuleForm(form, formatter.decimalSeparator);

  const [submitForm] = useAction(async () => {
    setWasSubmitted(true);
    if (!values) return;
    if (!original) {
      updateDraftSetup(scope, () => createModule(setup, values));
    } else if (hasChanges) {
      const decisions = await askRenameQuestions(setup, original, values);
      if (!decisions) return;
      updateDraftSetup(scope, () => editModule(setup, original, values, t, decisions));
    }
    leaveScreen();
  });

  const [deleteModule] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('setup.editor.deleteTitle', { label: original.label }),
      message: t('setup.editor.deleteMessage'),
    });
    if (!isConfirmed) return;
    updateDraftSetup(scope, () => removeModule(setup, moduleKey));
    leaveScreen();
  });

  const shownErrors = wasSubmitted ? Object.entries(errors) : [];
  return {
    original,
    form,
    editedModule: values ? previewModule(setup, original, values, t) : null,
    errors: Object.fromEntries(
      shownErrors.map(([name, error]) => [name, t(error.messageKey, error)]),
    ),
    isUsed: setup.usedKeys.includes(moduleKey),
    canDelete: original !== null && isUnusedCustomModule(setup, original),
    changeForm: (changes) =>
      setForm((current) => changeModuleForm(current, changes, moduleKey, formatter)),
    submitForm,
    deleteModule,
  };
}
