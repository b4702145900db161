import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Photo } from './Photo';

/** Thumbnails with a remove button each. The handlers receive the index of the attachment. */
export function PhotoGrid({ attachments, onOpen, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {attachments.map(({ id, fileName }, index) => (
        <View key={id} style={styles.tile}>
          <Touchable
            aria-label={t('findings.photos.photo', {
              number: index + 1,
              total: attachments.length,
            })}
            onPress={() => onOpen(index)}
            style={[styles.thumbnail, { borderColor: colors.border }]}
          >
            <Photo fileName={fileName} isThumbnail />
          </Touchable>
          <Touchable
            aria-label={t('findings.photos.remove', { number: index + 1 })}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          >
            <View style={[styles.removeCircle, { backgroundColor: colors.text }]}>
              <Icon name="close" color="background" size={16} />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { width: 112, height: 112 },
  thumbnail: { flex: 1, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeCircle: { padding: 4, borderRadius: RADII.pill },
});
