import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ModuleField } from '../form/ModuleField';

/** A finding's severity, shown as a scale module. onChange receives {severity}. */
export const SeverityField = memo(function SeverityField({ severity, onChange }) {
  const { t } = useTranslation();
  const module = {
    id: 'severity',
    key: 'severity',
    fieldType: 'scale',
    label: t('findings.editor.severity'),
    lowLabel: t('findings.editor.severityLow'),
    highLabel: t('findings.editor.severityHigh'),
    icon: 'gauge',
    color: 'red',
  };
  return (
    <ModuleField
      module={module}
      input={severity}
      onChange={(_, input) => onChange({ severity: input })}
    />
  );
});
