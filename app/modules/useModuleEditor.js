import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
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
  const { form, fields, hasChanges, changeForm, getError, submitForm } = useForm(
    () => createModuleForm(original && describeModule(original, t), formatter),
    (currentForm) => parseModuleForm(currentForm, formatter.decimalSeparator),
  );
  const leaveScreen = useLeaveGuard(hasChanges);

  const [applyForm] = useAction(async () => {
    if (!submitForm()) return;
    if (!original) {
      updateDraftSetup(scope, () => createModule(setup, fields));
    } else if (hasChanges) {
      const decisions = await askRenameQuestions(setup, original, fields);
      if (!decisions) return;
      updateDraftSetup(scope, () => editModule(setup, original, fields, t, decisions));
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

  return {
    original,
    form,
    editedModule: fields ? previewModule(setup, original, fields, t) : null,
    getError,
    isUsed: setup.usedKeys.includes(moduleKey),
    canDelete: original !== null && isUnusedCustomModule(setup, original),
    changeForm: (changes) => changeForm(changeModuleForm(form, changes, moduleKey, formatter)),
    applyForm,
    deleteModule,
  };
}
