import { StackActions } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { attachPhotos, saveFindingDraft } from '../../actions/findings/findingDraft';
import { removeFinding, saveFinding } from '../../actions/findings/saveFinding';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { convertFindingDraft } from '../../lib/findings/convertFindingDraft';
import { parseFindingForm } from '../../lib/findings/parseFindingForm';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { showToast } from '../../store/toastStore';

/**
 * Holds the draft of the finding editor, and stores each change. The form is derived from the
 * draft, so that its typed numbers follow a change of language.
 * @param {object} options
 * @param {object} options.initialDraft
 * @param {object | null} options.unchangedDraft The draft that can be left without a question.
 * @param {object | null} options.savedFinding
 * @param {object[]} options.modules All described modules of scope 'episode'.
 * @param {(fieldPath: string) => void} options.onInvalid Receives the first invalid field.
 */
export function useFindingEditor({
  initialDraft,
  unchangedDraft,
  savedFinding,
  modules,
  onInvalid,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const confirmAction = useConfirm();
  const [draft, setDraft] = useState(initialDraft);
  const form = useMemo(
    () => convertFindingDraft(draft, modules, formatter),
    [draft, modules, formatter],
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const leaveScreen = useLeaveGuard(!isEqual(draft, unchangedDraft));

  useEffect(() => {
    if (draft === initialDraft) return;
    // The input is still on screen, and Save reports a write failure that persists.
    saveFindingDraft(services, draft).catch((error) =>
      console.warn('saveFindingDraft failed', error),
    );
  }, [services, draft, initialDraft]);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Stable, so that a keystroke does not render the memoized fields again.
  const updateForm = useCallback(
    (getChanges) =>
      setDraft((current) => {
        const currentForm = convertFindingDraft(current, modules, formatter);
        const nextForm = { ...currentForm, ...getChanges(currentForm) };
        return convertFindingDraft(nextForm, modules, formatter);
      }),
    [modules, formatter],
  );
  const changeForm = useCallback((changes) => updateForm(() => changes), [updateForm]);
  const changeInput = useCallback(
    (moduleId, input) => updateForm(({ inputs }) => ({ inputs: { ...inputs, [moduleId]: input } })),
    [updateForm],
  );

  function parseForm() {
    const now = getCurrentTimestamp(services.clock);
    const timeZone = services.clock.getTimeZone();
    return parseFindingForm(form, { modules, savedFinding, now, timeZone, formatter });
  }

  const [addPhotos, isAddingPhotos] = useAction(async (pickUris) => {
    // Android can end the process while the picker is open, and FindingRecovery needs a draft.
    await saveFindingDraft(services, draft);
    const uris = await pickUris();
    // Encoding takes seconds. If the user left meanwhile, attachPhotos would restore the draft.
    if (!isMountedRef.current) return;
    const added = await attachPhotos(services, draft, uris);
    updateForm(({ attachments }) => ({ attachments: [...attachments, ...added] }));
  }, 'findings.photos.failed');

  const [saveAndLeave, isSaving] = useAction(async (navigationAction) => {
    const result = parseForm();
    if (result.finding === null) {
      setWasSubmitted(true);
      onInvalid(Object.keys(result.errors)[0]);
      return;
    }
    await saveFinding(services, result.finding);
    services.haptics.signalSuccess();
    showToast({ message: t('findings.editor.saved') });
    leaveScreen(navigationAction);
  });

  const [confirmDeletion] = useAction(async () => {
    const title = t('findings.editor.deleteTitle');
    if (!(await confirmAction({ title, message: t('findings.editor.deleteMessage') }))) return;
    await removeFinding(services, form.id);
    showToast({ message: t('findings.editor.deleted') });
    leaveScreen();
  });

  const errors = wasSubmitted ? parseForm().errors : {};
  return {
    form,
    errors: Object.fromEntries(
      Object.entries(errors).map(([path, error]) => [path, t(error.key, error)]),
    ),
    // ModuleField translates the InputError itself.
    getInputError: (moduleId) => errors[`inputs.${moduleId}`],
    changeForm,
    changeInput,
    addPhotos,
    isAddingPhotos,
    saveForm: () => saveAndLeave(),
    saveAndRecordDose: () =>
      saveAndLeave(StackActions.replace('DoseEditor', { findingId: form.id })),
    isSaving,
    confirmDeletion,
  };
}
