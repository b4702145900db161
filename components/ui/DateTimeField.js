import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { getCurrentTimestamp, getDatePart, getTimePart } from '../../lib/timestamps';
import { PickerField } from './PickerField';

function DateTimeField({ mode, value, onChange, maximumDate, ...fieldProps }) {
  const { DateTimePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const getModePart = mode === 'date' ? getDatePart : getTimePart;

  function confirmValue(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <PickerField onPress={() => setIsOpen(true)} {...fieldProps}>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value ?? getModePart(getCurrentTimestamp(clock))}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

/** value is YYYY-MM-DD or null. The other props are those of PickerField. */
export function DateField(props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <DateTimeField
      mode="date"
      icon="calendar-outline"
      text={props.value && formatDate(props.value)}
      placeholder={t('common.chooseDate')}
      {...props}
    />
  );
}

/** value is HH:mm or null. The other props are those of PickerField. */
export function TimeField(props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <DateTimeField
      mode="time"
      icon="clock-outline"
      text={props.value && formatTime(props.value)}
      placeholder={t('common.chooseTime')}
      {...props}
    />
  );
}
