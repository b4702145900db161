import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_EPISODE_COUNT } from '../../constants/findingLimits';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const INPUT_WIDTH = 60;

/** The number of episodes in a cluster. text is the typed count. */
export function EpisodeCountCard({ text, error, onChange, onLayout }) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const count = Math.trunc(Number(text)) || 0;
  return (
    <Card style={styles.card} onLayout={onLayout}>
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis: 120 * fontScale }]}>
          <Text variant="bodyStrong">{t('episodes.details.count')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('episodes.details.countHint')}
          </Text>
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="red"
            label={t('episodes.details.fewer')}
            disabled={count <= 1}
            onPress={() => onChange(String(count - 1))}
          />
          <TextField
            isLabelHidden
            label={t('episodes.details.count')}
            value={text}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={onChange}
            style={{ width: INPUT_WIDTH * fontScale }}
            inputStyle={styles.input}
          />
          <IconButton
            icon="plus"
            color="red"
            label={t('episodes.details.more')}
            disabled={count >= MAX_EPISODE_COUNT}
            onPress={() => onChange(String(count + 1))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12, paddingRight: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { textAlign: 'center', fontWeight: '600' },
});
