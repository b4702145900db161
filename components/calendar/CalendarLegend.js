import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHADE_LEVELS } from '../../lib/diary/createCalendarScale';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CalendarTile, STATE_MARKS } from './CalendarTile';

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      <View aria-hidden>{children}</View>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function LegendGradient({ color, lowLabel, highLabel }) {
  return (
    <View style={styles.gradient}>
      <View style={styles.shades}>
        {SHADE_LEVELS.map((level) => (
          <CalendarTile key={level} mark={{ color, level }} style={styles.shade} />
        ))}
      </View>
      <View style={styles.ends}>
        {[lowLabel, highLabel].map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="secondaryText"
            style={[styles.label, index > 0 && styles.highLabel]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** @param {{scale: import('../../lib/diary/createCalendarScale').CalendarScale}} props */
export function CalendarLegend({ title, module, scale }) {
  const { t } = useTranslation();
  const stateItems = Object.entries(STATE_MARKS).map(([state, mark]) => ({
    mark,
    label: t(`diary.calendar.states.${state}`),
  }));
  return (
    <Card role="group" aria-label={t('diary.calendar.legend')} style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      {scale.gradient && <LegendGradient color={module.color} {...scale.gradient} />}
      <View style={styles.items}>
        {[...scale.categories, ...stateItems].map(({ mark, label }, index) => (
          <LegendItem key={index} label={label}>
            <CalendarTile
              mark={mark.text === label ? { ...mark, text: undefined } : mark}
              style={styles.swatch}
            />
          </LegendItem>
        ))}
        <LegendItem label={t('diary.calendar.episodeDay')}>
          <Icon name="flash" size={16} style={styles.episodeIcon} />
        </LegendItem>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  gradient: { gap: 4 },
  shades: { flexDirection: 'row', gap: 4 },
  shade: { flex: 1, height: 12 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: 16 },
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 8,
  },
  swatch: { minWidth: 26, minHeight: 26 },
  episodeIcon: { padding: 5 },
  highLabel: { textAlign: 'right' },
  label: { flexShrink: 1 },
});
