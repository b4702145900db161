import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ModuleField } from '../../../components/form/ModuleField';
import { useFormatter } from '../../../context/FormatterContext';
import { useProfile } from '../../../context/ProfileContext';
import { getEpisodeName } from '../../../lib/modules/conditions';
import { parseFieldInput } from '../../../lib/values/fieldInput';
import { formatValue } from '../../../lib/values/formatValue';

/** Connects one module's field to the form store. episodeCount sums the date's episode findings. */
export const EntryField = memo(function EntryField({
  store,
  module,
  savedValue,
  previousValue,
  episodeCount,
  isToday,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const input = useStore(store, (state) => state.inputs[module.id]);
  const error = useStore(store, (state) => state.errors[module.id]);
  const isRepeated = useStore(store, (state) => module.id in state.repeatedInputs);
  const { setInput, setError } = store.getState();

  function getHint() {
    if (episodeCount > 0 && module.key === 'episode') {
      const name = getEpisodeName(profile, t);
      return t('diary.editor.episodesRecorded', { name, count: episodeCount });
    }
    if (!module.isRepeatable || previousValue === undefined) return undefined;
    const dayKey = isToday ? 'diary.editor.yesterday' : 'diary.editor.dayBefore';
    if (isRepeated) return t(`${dayKey}.copied`);
    return t(`${dayKey}.value`, { value: formatValue(module, previousValue, { t, formatter }) });
  }

  function validateInput() {
    setError(module.id, parseFieldInput(module, input, formatter, savedValue).error);
  }

  return (
    <ModuleField
      module={module}
      input={input}
      savedValue={savedValue}
      error={error}
      hint={getHint()}
      onChange={setInput}
      onBlur={validateInput}
    />
  );
});
