import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { describeModule } from '../../lib/modules/describeModule';
import { parseFieldInput } from '../../lib/values/fieldInput';
import { ModuleField } from '../form/ModuleField';
import { SectionTitle } from '../ui/SectionTitle';

/** The module's real field, with an answer that is never stored. */
export function ModulePreview({ module }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [input, setInput] = useState(null);
  const [error, setError] = useState();
  const describedModule = describeModule(module, t);

  function changeInput(_moduleId, nextInput) {
    setInput(nextInput);
    setError(undefined);
  }

  return (
    <View style={styles.section}>
      <SectionTitle>{t('setup.editor.preview')}</SectionTitle>
      <ModuleField
        module={describedModule}
        input={input}
        error={error}
        onChange={changeInput}
        onBlur={() => setError(parseFieldInput(describedModule, input, formatter).error)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
});
