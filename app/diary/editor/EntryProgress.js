import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getRepeatedInputs, omitBlankInputs } from '../../../lib/diary/entryForm';

const countKeys = (object) => Object.keys(object).length;

/** The count of answers, the storage state, and "Same as yesterday". */
export function EntryProgress({ store, record, isToday, hasDraftFailure }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { haptics } = useServices();
  const { entry, previousValues } = record;
  const modules = useStore(store, (state) => state.modules);
  const hasDraft = useStore(store, (state) => state.hasDraft);
  const answerCount = useStore(store, (state) => countKeys(omitBlankInputs(state.inputs)));
  const repeatableCount = useStore(store, (state) =>
    countKeys(getRepeatedInputs(modules, state.inputs, previousValues)),
  );
  const isRepeatOffered = countKeys(getRepeatedInputs(modules, {}, previousValues)) > 0;

  function getProgressKey() {
    if (hasDraftFailure) return 'open';
    if (hasDraft) return 'draft';
    return entry ? 'done' : 'open';
  }

  function repeatPreviousDay() {
    const { inputs, addRepeatedInputs } = store.getState();
    haptics.signalSelection();
    addRepeatedInputs(getRepeatedInputs(modules, inputs, previousValues));
  }

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Text variant="caption" color="secondaryText" style={!isLargeText && styles.progress}>
        {t(`diary.editor.progress.${getProgressKey()}`, {
          answerCount,
          moduleCount: modules.length,
        })}
      </Text>
      {isRepeatOffered && (
        <Button
          variant="text"
          isCompact
          icon="content-copy"
          label={t(isToday ? 'diary.editor.yesterday.repeat' : 'diary.editor.dayBefore.repeat')}
          disabled={repeatableCount === 0}
          onPress={repeatPreviousDay}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginBottom: -10,
  },
  column: { alignItems: 'flex-start' },
  progress: { flex: 1 },
  button: { maxWidth: '100%', paddingHorizontal: 0 },
});
