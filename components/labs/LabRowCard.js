import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LAB_NAME_LENGTH, MAX_LAB_UNIT_LENGTH } from '../../constants/findingLimits';
import { splitComparator, toggleComparator } from '../../lib/labs/parseLabResult';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldRow } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { SIGNED_KEYBOARD_TYPE } from '../ui/signedKeyboardType';
import { SuggestionChips } from '../ui/SuggestionChips';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { LabFlagBadge } from './LabFlagBadge';

const COMPARATORS = [
  { comparator: '<', code: 'less', icon: 'less-than' },
  { comparator: '>', code: 'greater', icon: 'greater-than' },
];

/**
 * The fields of one lab value. onChange receives the name of a LabRow field and its text, and
 * getError the name of a field.
 */
export function LabRowCard({ row, number, flag, names, units, getError, onChange, onRemove }) {
  const { t } = useTranslation();

  function renderField(field, inputProps) {
    return (
      <TextField
        label={t(`labs.${field}`)}
        value={row[field]}
        error={getError(field)}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => onChange(field, text)}
        {...inputProps}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.title}>
          {t('labs.rowTitle', { number })}
        </Text>
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('labs.remove', { number })}
          onPress={onRemove}
        />
      </View>
      {renderField('name', { maxLength: MAX_LAB_NAME_LENGTH })}
      <SuggestionChips texts={names} onSelect={(name) => onChange('name', name)} />
      <FieldRow>
        {renderField('result', { keyboardType: SIGNED_KEYBOARD_TYPE })}
        {renderField('unit', { maxLength: MAX_LAB_UNIT_LENGTH, autoCapitalize: 'none' })}
      </FieldRow>
      <SuggestionChips
        texts={units}
        selectedText={row.unit}
        onSelect={(unit) => onChange('unit', unit)}
      />
      <ChipGroup>
        {COMPARATORS.map(({ comparator, code, icon }) => (
          <Chip
            key={code}
            role="checkbox"
            icon={icon}
            label={t(`labs.comparators.${code}`)}
            isSelected={splitComparator(row.result).comparator === comparator}
            onPress={() => onChange('result', toggleComparator(row.result, comparator))}
          />
        ))}
      </ChipGroup>
      <FieldRow>
        {renderField('refLow', { keyboardType: SIGNED_KEYBOARD_TYPE })}
        {renderField('refHigh', { keyboardType: SIGNED_KEYBOARD_TYPE })}
      </FieldRow>
      <Text variant="caption" color={row.isRangeRecalled ? 'teal' : 'secondaryText'}>
        {t(row.isRangeRecalled ? 'labs.rangeRecalled' : 'labs.rangeHint')}
      </Text>
      <LabFlagBadge flag={flag} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -8 },
  title: { flex: 1 },
});
