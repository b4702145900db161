import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/**
 * Fills its parent with a stored photo, or with a placeholder if the file is missing, as it is
 * after a restore from the phone's cloud backup.
 */
export function Photo({ fileName, isThumbnail = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const [missingFileName, setMissingFileName] = useState(null);

  if (fileName === missingFileName) {
    return (
      <View style={[styles.fill, styles.placeholder, { backgroundColor: colors.card }]}>
        <Icon name="image-off-outline" color="secondaryText" size={isThumbnail ? 24 : 56} />
        <Text
          variant={isThumbnail ? 'badge' : 'body'}
          color="secondaryText"
          maxFontSizeMultiplier={isThumbnail ? 1 : undefined}
          style={styles.message}
        >
          {t('findings.photos.missing')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      testID="photo"
      source={{ uri: files.getUri('photos', fileName) }}
      accessibilityLabel={t('findings.photos.alt')}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      // The viewer needs every pixel to zoom.
      allowDownscaling={isThumbnail}
      // A disk cache would keep a copy of the photo after its finding is deleted.
      cachePolicy="memory"
      onError={() => setMissingFileName(fileName)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 4, padding: 6 },
  message: { textAlign: 'center' },
});
