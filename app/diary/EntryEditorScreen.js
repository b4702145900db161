import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadEntryEditor } from '../../actions/diary/loadEntryEditor';
import { EntryDateButton } from '../../components/diary/EntryDateButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useInitialQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { EntryForm } from './editor/EntryForm';

/** The date comes from the route, so it does not move at midnight. */
export function EntryEditorScreen({ route, navigation }) {
  const { date } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const query = useInitialQuery(loadEntryEditor, { date });

  // Leaving loses nothing, and needs no question, unless the last draft write failed.
  const [failedDraftDate, setFailedDraftDate] = useState(null);
  const hasDraftFailure = failedDraftDate === date;
  const leaveScreen = useLeaveGuard(hasDraftFailure);

  async function changeDate(nextDate) {
    if (nextDate === date) return;
    if (hasDraftFailure && !(await confirmDiscard())) return;
    setFailedDraftDate(null);
    navigation.setParams({ date: nextDate });
  }

  return (
    <Screen>
      <StackHeader title={t('diary.editor.title')}>
        <EntryDateButton date={date} today={today} onChange={changeDate} />
      </StackHeader>
      <QueryContent query={query}>
        {(record) => (
          <EntryForm
            key={record.date}
            record={record}
            isToday={date === today}
            hasDraftFailure={hasDraftFailure}
            onDraftWrite={(didFail) => setFailedDraftDate(didFail ? date : null)}
            onClose={leaveScreen}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
