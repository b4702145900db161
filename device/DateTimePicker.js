import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useFormatter } from '../context/FormatterContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { createTimestamp, getDatePart, getTimePart, toTimestamp } from '../lib/timestamps';

// Any date without a DST change can carry a time.
const TIME_CARRIER_DATE = '2021-01-14';

/** The native pickers take instants. These convert in the phone's current time zone. */
function useInstantConversion({ mode, maximumDate }) {
  const timeZoneName = useServices().clock.getTimeZone();
  const createInstant = (date, time) => new Date(createTimestamp(date, time, timeZoneName));
  const getModePart = mode === 'date' ? getDatePart : getTimePart;
  return {
    toValue: (instant) => getModePart(toTimestamp(instant, timeZoneName)),
    getNativeProps: (value) => ({
      mode,
      timeZoneName,
      value:
        mode === 'date' ? createInstant(value, '12:00') : createInstant(TIME_CARRIER_DATE, value),
      maximumDate: maximumDate ? createInstant(maximumDate, '23:59') : undefined,
    }),
  };
}

function AndroidPicker({ value, onConfirm, onCancel, ...range }) {
  const { locale } = useServices();
  const { getNativeProps, toValue } = useInstantConversion(range);
  const confirmInstant = useEffectEvent((instant) => onConfirm(toValue(instant)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(value),
      is24Hour: locale.getLocale().uses24HourClock,
      onValueChange: (event, instant) => confirmInstant(instant),
      onDismiss: onCancel,
    }),
  );

  // The library's component reopens the dialog, and resets its selection, on every render.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(range.mode);
  }, [range.mode]);

  return null;
}

function IosPicker({ value, title, onConfirm, onCancel, ...range }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { language } = useFormatter();
  const { languageCode } = useServices().locale.getLocale();
  const { getNativeProps, toValue } = useInstantConversion(range);
  const [selectedValue, setSelectedValue] = useState(() => clampValue(value, range));
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        {...getNativeProps(selectedValue)}
        display={range.mode === 'date' ? 'inline' : 'spinner'}
        // Without locale, the picker also follows the phone's 24-hour and first-weekday settings.
        locale={language === languageCode ? undefined : language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.red}
        onValueChange={(event, instant) => setSelectedValue(toValue(instant))}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

/** UIDatePicker shows a value after maximumDate as maximumDate, without a change event. */
function clampValue(value, { maximumDate }) {
  return maximumDate && value > maximumDate ? maximumDate : value;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
