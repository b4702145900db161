import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_LENGTH } from '../../constants/setupLimits';
import { appendOptionRow } from '../../lib/modules/moduleForm';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function OptionSettings({ options, hint, error, onChange }) {
  const { t } = useTranslation();
  const [addedRowId, setAddedRowId] = useState(null);

  function addRow() {
    const nextOptions = appendOptionRow(options);
    setAddedRowId(nextOptions.at(-1).rowId);
    onChange(nextOptions);
  }

  function changeLabel(rowId, label) {
    onChange(options.map((option) => (option.rowId === rowId ? { ...option, label } : option)));
  }

  return (
    <FieldFrame label={t('setup.editor.options')} hint={hint} error={error}>
      {options.map(({ rowId, label }, index) => (
        <View key={rowId} style={styles.row}>
          <TextField
            isLabelHidden
            label={t('setup.editor.option', { number: index + 1 })}
            placeholder={t('setup.editor.option', { number: index + 1 })}
            value={label}
            onChangeText={(text) => changeLabel(rowId, text)}
            maxLength={MAX_LABEL_LENGTH}
            autoFocus={rowId === addedRowId}
            style={styles.field}
          />
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('setup.editor.removeOption', { number: index + 1 })}
            onPress={() => onChange(options.filter((option) => option.rowId !== rowId))}
          />
        </View>
      ))}
      <Button
        variant="text"
        icon="plus-circle-outline"
        label={t('setup.editor.addOption')}
        onPress={addRow}
        style={styles.addButton}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
});
