import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Asks about an episode that has been ongoing for days. Each handler receives the episode. */
export function StaleEpisodeBanner({ episode, onSetEnd, onContinue, onEndUnknown }) {
  const { t } = useTranslation();
  const time = useFormatter().formatTimestamp(episode.startAt, 'weekdayLong');
  return (
    <Banner
      icon="timer-sand"
      title={t('episodes.stale.title', { name: episode.title })}
      message={t('episodes.since', { time })}
    >
      <Button isCompact label={t('episodes.stale.setEnd')} onPress={() => onSetEnd(episode)} />
      <Button
        isCompact
        variant="outline"
        label={t('episodes.stale.stillGoing')}
        onPress={() => onContinue(episode)}
      />
      <Button
        isCompact
        variant="text"
        label={t('episodes.stale.endUnknown')}
        onPress={() => onEndUnknown(episode)}
      />
    </Banner>
  );
}
