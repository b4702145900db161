import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_APPEARANCE, FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { describeRecord } from '../../lib/research/describeRecord';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { RawPayload } from './RawPayload';

function RecordValues({ record, modules }) {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const rows = describeRecord(record, { modules, formatter, language: i18n.language, t });
  if (rows.length === 0) return <Text color="secondaryText">{t('research.shared.noValues')}</Text>;

  return rows.map(({ label, text, localLabel }, index) => (
    <View key={index} accessible>
      <View style={styles.valueRow}>
        <Text color="secondaryText" style={styles.shrinkable}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={styles.shrinkable}>
          {text}
        </Text>
      </View>
      {localLabel && (
        <Text variant="caption" color="secondaryText">
          {t('research.shared.localLabel', { label: localLabel })}
        </Text>
      )}
    </View>
  ));
}

export const SharedRecordCard = memo(function SharedRecordCard({ item, modules, isRaw }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { record, date, isSent } = item;
  const findingType = record.key === 'entry' ? null : record.key.replace('finding_', '');
  const kind = t(findingType ? `findings.types.${findingType}` : 'research.shared.entry');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <IconCircle {...(FINDING_TYPES[findingType] ?? ENTRY_APPEARANCE)} size={40} />
        )}
        <View style={styles.titleRow}>
          <View style={styles.shrinkable}>
            <Text role="heading" aria-level={3} variant="bodyStrong">
              {t('research.shared.recordTitle', { dayOffset: record.dayOffset, kind })}
            </Text>
            <Text variant="caption" color="secondaryText">
              {t('research.shared.localDate', { date: formatter.formatDate(date, 'medium') })}
            </Text>
          </View>
          <Badge
            label={t(isSent ? 'research.sent' : 'research.queued')}
            color={isSent ? 'green' : 'amber'}
          />
        </View>
      </View>
      {isRaw ? <RawPayload payload={record} /> : <RecordValues record={record} modules={modules} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { flexDirection: 'row', gap: 12, marginBottom: 4 },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinkable: { flexShrink: 1 },
});
