import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatShortDay } from '../../lib/diary/dayLabels';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The header pill that shows the editor's date and picks another one, up to today. */
export function EntryDateButton({ date, today, onChange }) {
  const { t } = useTranslation();
  const { colors, isNarrow } = useTheme();
  const formatter = useFormatter();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatShortDay(date, today, { t, formatter });

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(pickedDate) {
    setIsOpen(false);
    onChange(pickedDate);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('diary.editor.date')}: ${text}`}
        onPress={openPicker}
        style={styles.target}
      >
        <View style={[styles.pill, { borderColor: colors.border }]}>
          {!isNarrow && <Icon name="calendar-outline" size={17} />}
          <Text
            variant="label"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.text}
          >
            {text}
          </Text>
          <Icon name="menu-down" size={20} />
        </View>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('diary.editor.date')}
          value={date}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '60%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: 8 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
});
