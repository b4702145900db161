import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { TutorialRow } from '../../components/tutorials/TutorialRow';
import { Text } from '../../components/ui/Text';
import { useTutorials } from './useTutorials';

export function TutorialsScreen({ navigation }) {
  const { t } = useTranslation();
  const tutorials = useTutorials();
  return (
    <Screen>
      <StackHeader title={t('tutorials.title')} />
      <ScrollContent>
        <Text color="secondaryText">{t('tutorials.introduction')}</Text>
        {tutorials.map((tutorial) => (
          <TutorialRow
            key={tutorial.id}
            tutorial={tutorial}
            onPress={() => navigation.navigate('Tutorial', { tutorial })}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
