import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '../../constants/fieldTypes';
import { Chip } from '../ui/Chip';
import { FieldFrame } from '../ui/FieldFrame';

export function FieldTypeChoice({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('setup.editor.fieldType');
  return (
    <FieldFrame label={label} hint={t(`setup.fieldTypes.${value}.description`)}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {Object.entries(FIELD_TYPE_ICONS).map(([fieldType, icon]) => (
          <Chip
            key={fieldType}
            icon={icon}
            label={t(`setup.fieldTypes.${fieldType}.name`)}
            isSelected={fieldType === value}
            onPress={() => onChange(fieldType)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
