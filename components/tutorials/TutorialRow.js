import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Thumbnail } from './Thumbnail';

export function TutorialRow({ tutorial, onPress }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { title, durationSec, thumbnail, isDownloaded } = tutorial;
  const duration = t('tutorials.duration', { count: durationSec });
  const badgeLabel = isDownloaded && t('tutorials.downloaded');
  return (
    <ListRow
      aria-label={[title, duration, badgeLabel].filter(Boolean).join(', ')}
      leading={
        <Thumbnail
          source={thumbnail}
          style={[styles.thumbnail, isLargeText && styles.stackedThumbnail]}
        />
      }
      title={title}
      subtitle={duration}
      onPress={onPress}
    >
      {isDownloaded && <Badge icon="check" color="green" label={badgeLabel} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 104, height: 78, borderWidth: 1, borderRadius: RADII.input },
  stackedThumbnail: { width: '100%', height: 120 },
});
