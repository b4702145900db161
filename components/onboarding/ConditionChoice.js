import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONDITION_NAME_LENGTH } from '../../constants/setupLimits';
import { GENERAL_STARTER_SET, STARTER_SETS } from '../../constants/starterSets';
import { CARD_GAP } from '../../constants/theme';
import { ChoiceCard } from '../ui/ChoiceCard';
import { SectionTitle } from '../ui/SectionTitle';
import { TextField } from '../ui/TextField';

const GENERAL_ICONS = { other: 'pencil-outline', undiagnosed: 'help-circle-outline' };

function listSpecificConditions(t) {
  return Object.keys(STARTER_SETS)
    .filter((code) => STARTER_SETS[code] !== GENERAL_STARTER_SET)
    .map((code) => ({ code, title: t(`catalog.conditions.${code}`) }))
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** The general choices come first, since most rare conditions have no starter set. */
export function ConditionChoice({ conditionCode, typedName, onSelect, onChangeName }) {
  const { t } = useTranslation();

  function renderGeneralCard(code) {
    const isSelected = conditionCode === code;
    return (
      <ChoiceCard
        icon={GENERAL_ICONS[code]}
        title={t(`catalog.conditions.${code}`)}
        description={t(`setup.condition.descriptions.${code}`)}
        isSelected={isSelected}
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('setup.condition.title')} style={styles.group}>
      {renderGeneralCard('other')}
      {conditionCode === 'other' && (
        <TextField
          label={t('setup.condition.name')}
          hint={t('setup.condition.nameHint')}
          value={typedName}
          onChangeText={onChangeName}
          maxLength={MAX_CONDITION_NAME_LENGTH}
          autoCorrect={false}
        />
      )}
      {renderGeneralCard('undiagnosed')}
      <SectionTitle>{t('setup.condition.withStarterSet')}</SectionTitle>
      {listSpecificConditions(t).map(({ code, title }) => (
        <ChoiceCard
          key={code}
          title={title}
          isSelected={conditionCode === code}
          onPress={() => onSelect(code)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: CARD_GAP, marginTop: 6 },
});
