import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { Chip } from '../ui/Chip';

/** @param {{chipRole: 'radio' | 'checkbox', onToggle: (code: string) => void}} props */
export function OptionChips({ label, options, selectedCodes, chipRole, onToggle }) {
  const { haptics } = useServices();

  function toggleOption(code) {
    haptics.signalSelection();
    onToggle(code);
  }

  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.code}
          role={chipRole}
          label={option.label}
          isSelected={selectedCodes.includes(option.code)}
          onPress={() => toggleOption(option.code)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
