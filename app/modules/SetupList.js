import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveModuleList } from '../../components/modules/ActiveModuleList';
import { InactiveModules } from '../../components/modules/InactiveModules';
import { MoveSheet } from '../../components/modules/MoveSheet';
import { Banner } from '../../components/ui/Banner';
import { useServices } from '../../context/ServicesContext';
import { getModuleLabel } from '../../lib/modules/describeModule';
import {
  activateModule,
  deactivateModule,
  groupInactiveModules,
  listActiveModules,
  moveModule,
} from '../../lib/modules/setup';
import { updateDraftSetup } from '../../store/moduleSetupStore';
import { showToast } from '../../store/toastStore';
import { SetupListHeader } from './SetupListHeader';

export function SetupList({ setup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionCode } = useServices().locale.getLocale();
  const [movingModule, setMovingModule] = useState(null);
  const { scope, activeKeys } = setup;

  // A toggled row moves to another section, which can be outside the viewport.
  function toggleModule(module, isActive) {
    const changeSetup = isActive ? activateModule : deactivateModule;
    updateDraftSetup(scope, (draftSetup) => changeSetup(draftSetup, module.key));
    const messageKey = isActive ? 'setup.list.switchedOn' : 'setup.list.switchedOff';
    showToast({ message: t(messageKey, { label: getModuleLabel(module, t) }) });
  }

  function reorderModules(fromIndex, toIndex) {
    updateDraftSetup(scope, (draftSetup) => moveModule(draftSetup, fromIndex, toIndex));
  }

  function openEditor(module) {
    navigation.navigate('ModuleEditor', { scope, moduleKey: module?.key });
  }

  return (
    <>
      <ActiveModuleList
        modules={listActiveModules(setup)}
        onMove={reorderModules}
        onPressHandle={setMovingModule}
        onEdit={openEditor}
        onToggle={toggleModule}
        header={<SetupListHeader scope={scope} />}
        emptyContent={
          scope === 'daily' ? (
            <Banner isAlert message={t('setup.list.daily.empty')} />
          ) : (
            <Banner color="teal" message={t('setup.list.episode.empty')} />
          )
        }
        footer={
          <InactiveModules
            scope={scope}
            {...groupInactiveModules(setup, regionCode)}
            onAdd={() => openEditor(null)}
            onEdit={openEditor}
            onToggle={toggleModule}
          />
        }
      />
      {movingModule && (
        <MoveSheet
          label={getModuleLabel(movingModule, t)}
          index={activeKeys.indexOf(movingModule.key)}
          moduleCount={activeKeys.length}
          onMove={reorderModules}
          onClose={() => setMovingModule(null)}
        />
      )}
    </>
  );
}
