import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { formatFindingSummary } from '../../lib/findings/formatFindingSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LastEpisodeLink({ episode, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const summary = formatFindingSummary(episode, 'dayMonth', { t, formatter });
  const lastText = t('episodes.last', { summary });
  return (
    <Touchable
      aria-label={`${t('episodes.addDetails')}, ${lastText}`}
      onPress={onPress}
      style={[styles.link, { borderColor: colors.border }]}
    >
      <View style={styles.linkTexts}>
        <Text variant="label" color="red">
          {t('episodes.addDetails')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {lastText}
        </Text>
      </View>
      <Icon name="chevron-right" color="secondaryText" size={20} />
    </Touchable>
  );
}

/** lastEpisode is the newest episode of today or yesterday that is over, or null. */
export function StartEpisodeCard({ episodeName, todayCount, lastEpisode, onStart, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        {...FINDING_TYPES.episode}
        title={t('episodes.startTitle', { name: episodeName })}
        subtitle={
          todayCount > 0 ? t('episodes.todayCount', { count: todayCount }) : t('episodes.startHint')
        }
        trailing={
          <Button isCompact variant="outline" label={t('episodes.start')} onPress={onStart} />
        }
        style={styles.row}
      />
      {lastEpisode && <LastEpisodeLink episode={lastEpisode} onPress={() => onOpen(lastEpisode)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { borderWidth: 0, paddingVertical: 8 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  linkTexts: { flex: 1 },
});
