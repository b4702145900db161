import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FreeTextField } from '../../../components/form/FreeTextField';

export function EntryNote({ store, isToday }) {
  const { t } = useTranslation();
  const note = useStore(store, (state) => state.note);
  return (
    <FreeTextField
      module={{
        key: 'note',
        label: t('diary.editor.note'),
        icon: 'pencil-outline',
        color: 'secondaryText',
      }}
      placeholder={t(isToday ? 'diary.editor.notePromptToday' : 'diary.editor.notePrompt')}
      input={note}
      onChange={store.getState().setNote}
    />
  );
}
