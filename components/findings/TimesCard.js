import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import {
  changeDuration,
  changeEnd,
  changeEndMode,
  getFormEnd,
} from '../../lib/findings/findingForm';
import { formatFindingDuration } from '../../lib/findings/formatFindingDuration';
import { countSecondsBetween, getCurrentTimestamp, getToday } from '../../lib/timestamps';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldError } from '../ui/FieldError';
import { FieldFrame } from '../ui/FieldFrame';
import { FieldRow } from '../ui/FieldRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { TimestampFields } from './TimestampFields';

const EPISODE_END_MODES = ['duration', 'time', 'ongoing', 'unknown'];

function EndModeControl({ type, endMode, onSelect }) {
  const { t } = useTranslation();
  if (type !== 'episode') {
    const hasEnd = endMode === 'time';
    return (
      <Button
        isCompact
        variant="text"
        icon={hasEnd ? 'minus' : 'plus'}
        label={t(hasEnd ? 'findings.times.removeEnd' : 'findings.times.addEnd')}
        onPress={() => onSelect(hasEnd ? 'unknown' : 'time')}
        style={styles.endButton}
      />
    );
  }
  return (
    <FieldFrame label={t('findings.times.end')}>
      <ChipGroup label={t('findings.times.end')}>
        {EPISODE_END_MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`findings.times.endModes.${mode}`)}
            isSelected={mode === endMode}
            onPress={() => onSelect(mode)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function DurationFields({ duration, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {Object.entries(duration).map(([unit, text]) => (
        <TextField
          key={unit}
          label={t(`findings.times.${unit}`)}
          value={text}
          placeholder="0"
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={(nextText) => onChange({ ...duration, [unit]: nextText })}
        />
      ))}
    </FieldRow>
  );
}

/** Shows the end for a typed duration, and the duration for a picked end. */
function DerivedEndText({ form, endAt }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const secondCount = countSecondsBetween(form.startAt, endAt);
  if (secondCount <= 0) return null;
  return (
    <Text variant="caption" color="secondaryText">
      {form.endMode === 'duration'
        ? t('findings.times.endedAt', { time: formatter.formatTimestamp(endAt, 'dayMonth') })
        : t('findings.times.lasted', {
            duration: formatFindingDuration(secondCount, { t, formatter }),
          })}
    </Text>
  );
}

/** The start and end of a finding. onChange receives the changed fields of form. */
export function TimesCard({ form, errors, onChange, onLayout }) {
  const { clock } = useServices();
  const timeZone = clock.getTimeZone();
  const maximumDate = form.type === 'visit' ? undefined : getToday(clock);
  const endAt = getFormEnd(form, timeZone);

  function selectEndMode(endMode) {
    onChange(changeEndMode(form, endMode, { now: getCurrentTimestamp(clock), timeZone }));
  }

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <TimestampFields
        name="start"
        timestamp={form.startAt}
        maximumDate={maximumDate}
        onChange={(startAt) => onChange({ startAt, openedAt: null })}
      />
      <FieldError message={errors.start} />
      <EndModeControl type={form.type} endMode={form.endMode} onSelect={selectEndMode} />
      {form.endMode === 'time' && (
        <TimestampFields
          name="end"
          timestamp={form.endAt}
          maximumDate={maximumDate}
          onChange={(timestamp) => onChange(changeEnd(form, timestamp))}
        />
      )}
      {form.endMode === 'duration' && (
        <DurationFields
          duration={form.duration}
          onChange={(duration) => onChange(changeDuration(form, duration, timeZone))}
        />
      )}
      {endAt && <DerivedEndText form={form} endAt={endAt} />}
      <FieldError message={errors.end} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  endButton: { alignSelf: 'flex-start', marginVertical: -8 },
});
