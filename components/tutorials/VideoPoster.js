import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAGE_PADDING, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../ui/Button';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Thumbnail } from './Thumbnail';

export function VideoPoster({ tutorial, isLoading, onPlay }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(isLoading ? t('tutorials.loading') : null);
  return (
    <View style={styles.poster}>
      {/* At this size, a sharp screenshot looks like the app's own controls. */}
      <Thumbnail blurRadius={4} source={tutorial.thumbnail} style={StyleSheet.absoluteFill} />
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Button
          icon="play"
          label={t(isLoading ? 'tutorials.loading' : 'tutorials.play')}
          isPending={isLoading}
          onPress={onPlay}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { borderRadius: RADII.card, overflow: 'hidden' },
  scrim: { minHeight: 220, alignItems: 'center', justifyContent: 'center', padding: PAGE_PADDING },
  button: { minWidth: 168, minHeight: 60, borderRadius: RADII.pill },
});
