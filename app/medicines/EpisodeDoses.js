import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DoseRow } from '../../components/medicines/DoseRow';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { listDosesOfEpisodes } from '../../db/doses';
import { useQuery } from '../../hooks/useQuery';

/** The doses recorded on a saved episode. */
export function EpisodeDoses({ findingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: doses = [], error, reload } = useQuery(listDosesOfEpisodes, [findingId]);
  const openDose = (dose) => navigation.navigate('DoseEditor', { doseId: dose.id });

  return (
    <>
      <SectionTitle>{t('medicines.doseTitle')}</SectionTitle>
      {error && <ErrorState onRetry={reload} />}
      {doses.map((dose) => (
        <DoseRow key={dose.id} dose={dose} onPress={openDose} />
      ))}
      <Button
        variant="outline"
        icon="plus"
        label={t('medicines.recordDose')}
        onPress={() => navigation.navigate('DoseEditor', { findingId })}
      />
    </>
  );
}
