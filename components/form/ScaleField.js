import Slider from '@react-native-community/slider';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SCALE_RANGE } from '../../constants/moduleCatalog';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../ui/Text';
import { ClearButton } from './ClearButton';
import { FieldCard } from './FieldCard';
import { ScaleNumbers } from './ScaleNumbers';

export function ScaleField({ module, input, hint, errorMessage, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isAnswered = input !== null;
  const fillColor = isAnswered ? colors.red : 'transparent';

  const selectValue = useCallback(
    (value) => {
      haptics.signalSelection();
      onChange(value);
    },
    [haptics, onChange],
  );

  function slideToValue(value) {
    if (value !== input) selectValue(value);
  }

  const answer = isAnswered ? (
    <View style={styles.answer}>
      <Text variant="title" color="red" aria-hidden>
        {input}
      </Text>
      <ClearButton module={module} onChange={onChange} />
    </View>
  ) : (
    <Text variant="caption" color="secondaryText">
      {t('values.notAnswered')}
    </Text>
  );

  return (
    <FieldCard module={module} hint={hint} errorMessage={errorMessage} trailing={answer}>
      <View>
        {/* The native slider speaks "unanswered" as 0, so screen readers get only the numbers. */}
        <View aria-hidden style={styles.sliderFrame}>
          {/* The slider's own track has a gap under the hidden thumb of an unanswered scale. */}
          <View style={[styles.track, { backgroundColor: colors.border }]} />
          <Slider
            testID={`slider-${module.key}`}
            minimumValue={SCALE_RANGE.min}
            maximumValue={SCALE_RANGE.max}
            step={1}
            value={input ?? SCALE_RANGE.min}
            tapToSeek
            minimumTrackTintColor={fillColor}
            maximumTrackTintColor="transparent"
            thumbTintColor={fillColor}
            onValueChange={slideToValue}
            // A touch at 0 on an unanswered slider changes no value and only completes. iOS also
            // completes a touch that became a scroll, which would record a 0 that nobody gave.
            onSlidingComplete={Platform.OS === 'ios' ? undefined : slideToValue}
            style={styles.slider}
          />
        </View>
        <ScaleNumbers module={module} value={input} onChange={selectValue} />
      </View>
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  answer: { flexDirection: 'row', alignItems: 'center' },
  sliderFrame: { justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: 4, borderRadius: 2 },
  slider: { height: 32, marginHorizontal: -4 },
});
