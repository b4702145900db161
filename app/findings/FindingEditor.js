import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { loadDetailQuestions } from '../../actions/findings/loadFindingEditor';
import { SeverityField } from '../../components/findings/SeverityField';
import { TimesCard } from '../../components/findings/TimesCard';
import { TitleFields } from '../../components/findings/TitleFields';
import { Footer } from '../../components/layout/Footer';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TextField } from '../../components/ui/TextField';
import { MAX_DESCRIPTION_LENGTH } from '../../constants/findingLimits';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useErrorScroll } from '../../hooks/useErrorScroll';
import { useQuery } from '../../hooks/useQuery';
import { changeType, hasUnusedEpisodeDetails } from '../../lib/findings/findingForm';
import { getEpisodeName } from '../../lib/modules/conditions';
import { describeModule } from '../../lib/modules/describeModule';
import { EpisodeDoses } from '../medicines/EpisodeDoses';
import { EpisodeDetails } from './EpisodeDetails';
import { LabSection } from './LabSection';
import { PhotoSection } from './PhotoSection';
import { useFindingEditor } from './useFindingEditor';

const TYPES_WITH_SEVERITY = ['episode', 'other'];

/** data is the result of loadFindingEditor. */
export function FindingEditor({ data, initialDraft, unchangedDraft }) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const episodeName = getEpisodeName(useProfile(), t);
  const { savedFinding } = data;
  // The questions can be edited while this screen is open.
  const questions = useQuery(loadDetailQuestions).data ?? data.questions;
  const modules = useMemo(
    () => questions.modules.map((module) => describeModule(module, t)),
    [questions, t],
  );
  const { scrollRef, trackLayout, scrollToField } = useErrorScroll();
  const editor = useFindingEditor({
    initialDraft,
    unchangedDraft,
    savedFinding,
    modules,
    onInvalid: scrollToField,
  });
  const { form, errors, changeForm } = editor;
  const isEpisode = form.type === 'episode';

  function selectType(type) {
    haptics.signalSelection();
    changeForm(changeType(form, type, episodeName, clock.getTimeZone()));
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        {data.draft && (
          <Banner color="teal" icon="restore" message={t('findings.editor.recovered')} />
        )}
        <TitleFields
          type={form.type}
          title={form.title}
          error={errors.title}
          onChangeType={selectType}
          onChangeTitle={(title) => changeForm({ title })}
        />
        {hasUnusedEpisodeDetails(form) && <Banner message={t('findings.editor.detailsDropped')} />}
        <TimesCard
          form={form}
          errors={errors}
          onChange={changeForm}
          onLayout={trackLayout('start', 'end')}
        />
        {(TYPES_WITH_SEVERITY.includes(form.type) || form.severity !== null) && (
          <SeverityField severity={form.severity} onChange={changeForm} />
        )}
        {isEpisode && (
          <EpisodeDetails
            editor={editor}
            modules={modules}
            currentModuleIds={questions.currentModuleIds}
            trackLayout={trackLayout}
          />
        )}
        {isEpisode && savedFinding?.type === 'episode' && <EpisodeDoses findingId={form.id} />}
        {isEpisode && savedFinding?.type !== 'episode' && (
          <Button
            variant="outline"
            icon="pill"
            label={t('medicines.saveAndRecordDose')}
            disabled={editor.isAddingPhotos}
            onPress={editor.saveAndRecordDose}
          />
        )}
        <LabSection
          rows={form.labRows}
          history={data.labHistory}
          errors={errors}
          onChange={(labRows) => changeForm({ labRows })}
          trackLayout={trackLayout}
        />
        <SectionTitle>{t('findings.editor.description')}</SectionTitle>
        <TextField
          multiline
          isLabelHidden
          label={t('findings.editor.description')}
          placeholder={t('findings.editor.descriptionPlaceholder')}
          value={form.description}
          maxLength={MAX_DESCRIPTION_LENGTH}
          onChangeText={(description) => changeForm({ description })}
        />
        <PhotoSection
          attachments={form.attachments}
          isPending={editor.isAddingPhotos}
          onAdd={editor.addPhotos}
          onChange={(attachments) => changeForm({ attachments })}
        />
        {savedFinding && (
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('findings.editor.delete')}
            onPress={editor.confirmDeletion}
          />
        )}
      </ScrollContent>
      <Footer>
        {Object.keys(errors).length > 0 && <FieldError message={t('common.fixErrors')} />}
        <Button
          label={t('common.save')}
          isPending={editor.isSaving || editor.isAddingPhotos}
          disabled={editor.isAddingPhotos}
          onPress={editor.saveForm}
        />
      </Footer>
    </>
  );
}
