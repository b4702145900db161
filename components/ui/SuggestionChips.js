import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from './Chip';

/** One scrolling row of texts that fill the field above. It renders nothing without texts. */
export function SuggestionChips({ texts, selectedText, onSelect }) {
  if (texts.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {texts.map((text) => (
        <Chip
          key={text}
          role="button"
          label={text}
          isSelected={text === selectedText}
          onPress={() => onSelect(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: -4 },
  chips: { gap: 8 },
});
