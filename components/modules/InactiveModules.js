import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../../constants/theme';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { ModuleRow } from './ModuleRow';

export function InactiveModules({ scope, availableModules, archivedModules, onAdd, ...rowProps }) {
  const { t } = useTranslation();
  const renderRow = (module) => (
    <ModuleRow key={module.key} module={module} isActive={false} {...rowProps} />
  );
  return (
    <View style={styles.sections}>
      {archivedModules.length > 0 && (
        <>
          <SectionTitle>{t('setup.list.archived')}</SectionTitle>
          <RowGroup>{archivedModules.map(renderRow)}</RowGroup>
        </>
      )}
      <SectionTitle>{t(`setup.list.${scope}.available`)}</SectionTitle>
      <RowGroup>
        <GroupRow
          icon="plus-circle-outline"
          color="red"
          label={t(`setup.list.${scope}.add`)}
          onPress={onAdd}
        />
        {availableModules.map(renderRow)}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: CARD_GAP, marginTop: CARD_GAP },
});
