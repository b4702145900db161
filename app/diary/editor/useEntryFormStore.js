import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardDraft, saveDraft } from '../../../actions/diary/changeEntry';
import { useFormatter } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { convertDraftInputs } from '../../../lib/diary/convertDraftInputs';
import { hasUnsavedChanges, omitBlankInputs } from '../../../lib/diary/entryForm';
import { describeModule } from '../../../lib/modules/describeModule';
import { toFieldInputs } from '../../../lib/values/fieldInput';
import { createEntryFormStore } from '../../../store/createEntryFormStore';

/**
 * Creates the store of one date's editor, and writes the draft after each change.
 * @param {Awaited<ReturnType<import('../../../actions/diary/loadEntryEditor').loadEntryEditor>>} record
 * @param {(didFail: boolean) => void} onDraftWrite
 */
export function useEntryFormStore(record, onDraftWrite) {
  const { date, entry, draft, modules } = record;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();

  const [savedForm] = useState(() => ({
    inputs: toFieldInputs(modules, entry?.values ?? {}, formatter),
    note: entry?.note ?? '',
  }));
  const [store] = useState(() =>
    createEntryFormStore({
      templateVersionId: record.templateVersionId,
      modules: modules.map((module) => describeModule(module, t)),
      inputs: draft ? convertDraftInputs(modules, draft.inputs, formatter) : savedForm.inputs,
      note: (draft ?? savedForm).note,
      hasDraft: draft !== null,
    }),
  );

  const writeDraft = useEffectEvent(async (state) => {
    const { templateVersionId, note } = state;
    const hasDraft = hasUnsavedChanges(state, savedForm);
    const inputs = convertDraftInputs(state.modules, omitBlankInputs(state.inputs), formatter);
    try {
      await (hasDraft
        ? saveDraft(services, { date, templateVersionId, inputs, note })
        : discardDraft(services, date));
      store.setState({ hasDraft });
      onDraftWrite(false);
    } catch (error) {
      console.warn(`Writing the draft of ${date} failed`, error);
      onDraftWrite(true);
    }
  });

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const hasChanged =
          state.inputs !== previous.inputs ||
          state.note !== previous.note ||
          state.templateVersionId !== previous.templateVersionId;
        // iOS can commit an autocorrection on blur, which must not turn a saved entry into a draft.
        if (hasChanged && !state.isClosing) writeDraft(state);
      }),
    [store],
  );

  return store;
}
