import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { describeModule } from '../../../lib/modules/describeModule';

/** Offers the modules of the current template that an older entry lacks. */
export function NewModulesOffer({ store, currentTemplate }) {
  const { t } = useTranslation();
  const formModules = useStore(store, (state) => state.modules);
  const newModules = currentTemplate.modules
    .filter((module) => !formModules.some(({ id }) => id === module.id))
    .map((module) => describeModule(module, t));
  if (newModules.length === 0) return null;

  return (
    <Banner
      icon="playlist-plus"
      color="teal"
      title={t('diary.editor.newModules.title')}
      message={newModules.map((module) => module.label).join(', ')}
    >
      <Button
        variant="neutral"
        isCompact
        label={t('diary.editor.newModules.add')}
        onPress={() => store.getState().addModules(currentTemplate.id, newModules)}
      />
    </Banner>
  );
}
