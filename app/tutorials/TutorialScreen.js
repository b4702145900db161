import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { PlaybackFailure } from '../../components/tutorials/PlaybackFailure';
import { StepList } from '../../components/tutorials/StepList';
import { VideoPoster } from '../../components/tutorials/VideoPoster';
import { Text } from '../../components/ui/Text';
import { RADII } from '../../constants/theme';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { usePlayback } from './usePlayback';

// The videos are in portrait format. The rest of the window shows that the steps follow.
const PLAYER_HEIGHT_FRACTION = 0.72;

export function TutorialScreen({ route }) {
  const { tutorial } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  const { mode } = useProfile();
  const height = useWindowDimensions().height * PLAYER_HEIGHT_FRACTION;
  const { uri, failure, isLoading, playVideo, discardVideo } = usePlayback(tutorial);

  return (
    <Screen>
      <StackHeader title={tutorial.title} />
      {/* The key resets the scroll position, so that the captions are in view when playback starts. */}
      <ScrollContent key={uri}>
        {uri && (
          <VideoPlayer
            uri={uri}
            label={tutorial.title}
            onError={discardVideo}
            style={[styles.player, { height, backgroundColor: colors.border }]}
          />
        )}
        {failure && <PlaybackFailure failure={failure} onRetry={playVideo} />}
        {!uri && !failure && (
          <>
            <VideoPoster tutorial={tutorial} isLoading={isLoading} onPlay={playVideo} />
            <Text variant="caption" color="secondaryText">
              {t(`tutorials.notices.${mode}`)}
            </Text>
          </>
        )}
        {tutorial.steps.length > 0 && <StepList steps={tutorial.steps} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { width: '100%', borderRadius: RADII.card, overflow: 'hidden' },
});
