import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadFindingEditor } from '../../actions/findings/loadFindingEditor';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFormatter } from '../../context/FormatterContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useInitialQuery } from '../../hooks/useQuery';
import { convertFindingDraft } from '../../lib/findings/convertFindingDraft';
import { changeEndMode, createFindingForm, toFindingForm } from '../../lib/findings/findingForm';
import { getEpisodeName } from '../../lib/modules/conditions';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { FindingEditor } from './FindingEditor';

function LoadedFindingEditor({ data, type, endMode }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, createId } = useServices();
  const episodeName = getEpisodeName(useProfile(), t);

  const [drafts] = useState(() => {
    const now = getCurrentTimestamp(clock);
    const { modules } = data.questions;
    const unchangedForm = data.savedFinding
      ? toFindingForm(data.savedFinding, modules, formatter)
      : createFindingForm({ id: createId(), type: type ?? 'episode', now, episodeName }, formatter);
    const unchangedDraft = convertFindingDraft(unchangedForm, modules, formatter);
    const draft = data.draft ?? unchangedDraft;
    const timeZone = clock.getTimeZone();
    return {
      unchangedDraft,
      initialDraft: endMode ? changeEndMode(draft, endMode, { now, timeZone }) : draft,
    };
  });

  return <FindingEditor data={data} {...drafts} />;
}

/**
 * Route parameters, all optional: findingId; type, for a new finding; and endMode, which
 * preselects how the end is entered.
 */
export function FindingEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { findingId = null, type, endMode } = route.params ?? {};
  const query = useInitialQuery(loadFindingEditor, findingId);
  const isNew = findingId === null || Boolean(query.data?.draft && !query.data.savedFinding);

  function renderContent(data) {
    if (isNew || data.savedFinding)
      return <LoadedFindingEditor data={data} type={type} endMode={endMode} />;
    return (
      <EmptyState
        icon="file-question-outline"
        title={t('findings.editor.missingTitle')}
        actionLabel={t('common.close')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t(isNew ? 'findings.editor.newTitle' : 'findings.editor.editTitle')} />
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Screen>
  );
}
