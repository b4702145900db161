import { Modal, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';

const PALETTES = {
  light: { card: '#F2F2F2', text: '#000', line: '#C6C6C8', action: '#0060DF', danger: '#C9190E' },
  dark: { card: '#2C2C2E', text: '#FFF', line: '#48484A', action: '#6CB2FF', danger: '#FF8078' },
};

/** Draws what the phone's operating system draws for an alert. */
export function SystemAlert({ testID, title, message, buttons, onChoose, children }) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Modal transparent aria-modal aria-label={title} onRequestClose={() => onChoose(null)}>
      <View style={styles.backdrop}>
        <View testID={testID} style={[styles.card, { backgroundColor: palette.card }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" style={[styles.title, { color: palette.text }]}>
              {title}
            </Text>
            {Boolean(message) && (
              <Text style={[styles.message, { color: palette.text }]}>{message}</Text>
            )}
            {children}
          </ScrollView>
          {buttons.map(({ id, label, style, isDisabled }) => (
            <Pressable
              key={id}
              role="button"
              disabled={isDisabled}
              onPress={() => onChoose(id)}
              style={({ pressed }) => [
                styles.button,
                { borderColor: palette.line },
                (pressed || isDisabled) && styles.dimmed,
              ]}
            >
              <Text
                style={[
                  styles.label,
                  style === 'cancel' && styles.cancelLabel,
                  { color: style === 'destructive' ? palette.danger : palette.action },
                ]}
              >
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0007' },
  card: { width: 280, maxHeight: '94%', borderRadius: 14, overflow: 'hidden' },
  content: { gap: 6, padding: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { fontSize: 13, lineHeight: 18, textAlign: 'center' },
  button: { minHeight: 48, justifyContent: 'center', padding: 10, borderTopWidth: 1 },
  dimmed: { opacity: 0.4 },
  label: { fontSize: 17, textAlign: 'center' },
  cancelLabel: { fontWeight: '600' },
});
