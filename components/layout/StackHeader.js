import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '../../constants/theme';
import { Text } from '../ui/Text';
import { BackButton } from './BackButton';

/** The header of a pushed screen, with its back button. children are its trailing controls. */
export function StackHeader({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <BackButton onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        aria-level={1}
        variant="subheading"
        color="red"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  title: { flex: 1, marginLeft: -6, marginRight: 8, paddingVertical: 6 },
});
