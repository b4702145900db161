import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../constants/fieldTypes';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldFrame } from '../ui/FieldFrame';

export function FieldTypeChoice({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('setup.editor.fieldType');
  return (
    <FieldFrame label={label} hint={t(`setup.fieldTypes.${value}.description`)}>
      <ChipGroup label={label}>
        {Object.entries(FIELD_TYPE_ICONS).map(([fieldType, icon]) => (
          <Chip
            key={fieldType}
            icon={icon}
            label={t(`setup.fieldTypes.${fieldType}.name`)}
            isSelected={fieldType === value}
            onPress={() => onChange(fieldType)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
