import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EpisodeCountCard } from '../../components/episodes/EpisodeCountCard';
import { ModuleField } from '../../components/form/ModuleField';
import { Button } from '../../components/ui/Button';
import { listFormModules } from '../../lib/modules/listFormModules';

const MemoizedModuleField = memo(ModuleField);

/** The cluster count and the detail questions of an episode. editor is from useFindingEditor. */
export function EpisodeDetails({ editor, modules, currentModuleIds, trackLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, errors } = editor;
  const hasQuestions = currentModuleIds.length > 0;

  return (
    <>
      <EpisodeCountCard
        text={form.episodeCount}
        error={errors.episodeCount}
        onChange={(episodeCount) => editor.changeForm({ episodeCount })}
        onLayout={trackLayout('episodeCount')}
      />
      {listFormModules(modules, currentModuleIds, Object.keys(form.inputs)).map((module) => (
        <View key={module.id} onLayout={trackLayout(`inputs.${module.id}`)}>
          <MemoizedModuleField
            module={module}
            input={form.inputs[module.id]}
            error={editor.getInputError(module.id)}
            onChange={editor.changeInput}
          />
        </View>
      ))}
      <Button
        isCompact
        variant="text"
        icon="tune-variant"
        label={t(`episodes.details.${hasQuestions ? 'editQuestions' : 'addQuestions'}`)}
        onPress={() => navigation.navigate('ModuleSetup', { scope: 'episode' })}
      />
    </>
  );
}
