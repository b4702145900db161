import { useTranslation } from 'react-i18next';

import { MAX_PATIENT_NAME_LENGTH, REPORT_SECTIONS } from '../../constants/report';
import { isEpisodeModule } from '../../lib/evaluation/dayStates';
import { describeModule } from '../../lib/modules/describeModule';
import { TextField } from '../ui/TextField';
import { ExclusionSwitches } from './ExclusionSwitches';
import { QuestionFields } from './QuestionFields';

function toModuleItem(storedModule, t) {
  const module = describeModule(storedModule, t);
  const description = [
    module.unit,
    module.isArchived && t('evaluation.archived'),
    isEpisodeModule(module) && t('report.options.episodeModuleHint'),
  ];
  return { ...module, description: description.filter(Boolean).join(' · ') };
}

/** options has the settings patientName, reportQuestions and reportExclusions. */
export function ReportOptionsForm({ options, modules, onChange }) {
  const { t } = useTranslation();
  const { patientName, reportQuestions, reportExclusions } = options;
  const changeExclusions = (changes) =>
    onChange({ reportExclusions: { ...reportExclusions, ...changes } });
  const sectionItems = Object.entries(REPORT_SECTIONS).map(([id, { icon }]) => ({
    id,
    icon,
    label: t(`report.sections.${id}.label`),
    description: t(`report.sections.${id}.description`),
  }));
  const moduleItems = modules.map((module) => toModuleItem(module, t));

  return (
    <>
      <TextField
        label={t('report.options.patientName')}
        hint={t('report.options.patientNameHint')}
        value={patientName}
        onChangeText={(text) => onChange({ patientName: text })}
        maxLength={MAX_PATIENT_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <QuestionFields
        questions={reportQuestions.length > 0 ? reportQuestions : ['']}
        onChange={(questions) => onChange({ reportQuestions: questions })}
      />
      <ExclusionSwitches
        title={t('report.options.sections')}
        items={sectionItems}
        excludedIds={reportExclusions.sectionIds}
        onChange={(sectionIds) => changeExclusions({ sectionIds })}
      />
      {['daily', 'episode'].map((scope) => (
        <ExclusionSwitches
          key={scope}
          title={t(`report.options.modules.${scope}`)}
          items={moduleItems.filter((item) => item.scope === scope)}
          excludedIds={reportExclusions.moduleIds}
          onChange={(moduleIds) => changeExclusions({ moduleIds })}
        />
      ))}
    </>
  );
}
