import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { loadHomeEpisodes } from '../../actions/findings/loadHomeEpisodes';
import { OngoingEpisodeCard } from '../../components/episodes/OngoingEpisodeCard';
import { StaleEpisodeBanner } from '../../components/episodes/StaleEpisodeBanner';
import { StartEpisodeCard } from '../../components/episodes/StartEpisodeCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CARD_GAP } from '../../constants/theme';
import { useProfile } from '../../context/ProfileContext';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { isEpisodeStale } from '../../lib/episodes/episodeRules';
import { getEpisodeName } from '../../lib/modules/conditions';
import { useEpisodeActions } from './useEpisodeActions';

/** Separate from EpisodeSection, so that the timer runs only while an episode is ongoing. */
function OngoingEpisodes({ episodes, repeatDose, actions, startCard }) {
  const now = useNow();
  const areAllStale = episodes.every((episode) => isEpisodeStale(episode, now));
  return (
    <>
      {areAllStale && startCard}
      {episodes.map((episode) =>
        isEpisodeStale(episode, now) ? (
          <StaleEpisodeBanner key={episode.id} episode={episode} {...actions} />
        ) : (
          <OngoingEpisodeCard
            key={episode.id}
            episode={episode}
            now={now}
            repeatDose={repeatDose}
            {...actions}
          />
        ),
      )}
    </>
  );
}

/** Home's part for starting and ending episodes. Start also works while the query is loading. */
export function EpisodeSection() {
  const { t } = useTranslation();
  const episodeName = getEpisodeName(useProfile(), t);
  const actions = useEpisodeActions(episodeName);
  const query = useQuery(loadHomeEpisodes, useToday());
  const { ongoing = [], todayCount = 0, lastEpisode = null, repeatDose } = query.latestData ?? {};

  const startCard = (
    <StartEpisodeCard
      episodeName={episodeName}
      todayCount={todayCount}
      lastEpisode={lastEpisode}
      {...actions}
    />
  );
  return (
    <View style={styles.section}>
      {ongoing.length > 0 ? (
        <OngoingEpisodes
          episodes={ongoing}
          repeatDose={repeatDose}
          actions={actions}
          startCard={startCard}
        />
      ) : (
        startCard
      )}
      {query.error && (
        <Banner message={t('episodes.loadFailed')}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={query.reload} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
});
