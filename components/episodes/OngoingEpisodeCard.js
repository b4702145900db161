import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FINDING_TYPES } from '../../constants/findingTypes';
import { useFormatter } from '../../context/FormatterContext';
import { formatStopwatch } from '../../lib/episodes/episodeRules';
import { formatFindingDuration } from '../../lib/findings/formatFindingDuration';
import { formatRelativeTime } from '../../lib/findings/formatRelativeTime';
import { listFindingBadges } from '../../lib/findings/listFindingBadges';
import { countSecondsBetween } from '../../lib/timestamps';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OngoingEpisodeDoses } from './OngoingEpisodeDoses';

export function OngoingEpisodeCard({
  episode,
  repeatDose,
  now,
  onEnd,
  onRecordDose,
  onRepeatDose,
  onOpenDose,
  onOpen,
  onAddAnother,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { startAt } = episode;
  const elapsedSeconds = Math.max(countSecondsBetween(startAt, now), 0);
  const duration = formatFindingDuration(elapsedSeconds, { t, formatter });
  const badges = listFindingBadges(
    { ...episode, isOngoing: false, doseCount: 0 },
    { t, formatter },
  );
  const time = formatRelativeTime(startAt, now, formatter);

  const stopwatch = (
    <Text
      role="timer"
      aria-label={t('episodes.elapsed', { duration })}
      variant="title"
      color="red"
      style={styles.stopwatch}
    >
      {formatStopwatch(elapsedSeconds)}
    </Text>
  );

  return (
    <Card borderColor="red" style={styles.card}>
      <ListRow
        {...FINDING_TYPES.episode}
        title={episode.title}
        subtitle={t('episodes.since', { time })}
        trailing={stopwatch}
        style={styles.header}
      />
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </View>
      )}
      <View style={styles.buttons}>
        <Button label={t('episodes.end')} onPress={() => onEnd(episode)} style={styles.button} />
        <Button
          variant="outline"
          label={t('episodes.medicineTaken')}
          onPress={() => onRecordDose(episode)}
          style={styles.button}
        />
      </View>
      <View style={styles.links}>
        <Button
          isCompact
          variant="text"
          icon="pencil-outline"
          label={t('episodes.addDetails')}
          onPress={() => onOpen(episode)}
        />
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('episodes.another.button')}
          onPress={() => onAddAnother(episode)}
        />
      </View>
      <OngoingEpisodeDoses
        doses={episode.doses}
        repeatDose={repeatDose}
        now={now}
        onRepeat={(dose) => onRepeatDose(episode, dose)}
        onOpen={onOpenDose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 2 },
  header: { borderWidth: 0, padding: 0 },
  stopwatch: { fontVariant: ['tabular-nums'] },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  button: { flexGrow: 1, maxWidth: '100%' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
