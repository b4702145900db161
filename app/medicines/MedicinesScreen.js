import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { loadMedicines } from '../../actions/medicines/loadMedicines';
import { Footer } from '../../components/layout/Footer';
import { ListContent } from '../../components/layout/ListContent';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DoseRow } from '../../components/medicines/DoseRow';
import { MedicineRow } from '../../components/medicines/MedicineRow';
import { NoMedicines } from '../../components/medicines/NoMedicines';
import { RepeatDoseRows } from '../../components/medicines/RepeatDoseRows';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { CARD_GAP, PAGE_PADDING } from '../../constants/theme';
import { listDosePage } from '../../db/doses';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useRepeatDose } from '../../hooks/useRepeatDose';
import { useToday } from '../../hooks/useToday';
import { listRepeatDoses } from '../../lib/medicines/doseForm';

function MedicineOverview({ medicines, latestDoses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const repeatDose = useRepeatDose();
  const repeatDoses = listRepeatDoses(medicines, latestDoses, today);

  return (
    <View style={styles.overview}>
      {medicines.map((medicine) => (
        <MedicineRow
          key={medicine.id}
          medicine={medicine}
          today={today}
          onPress={() => navigation.navigate('MedicineEditor', { medicineId: medicine.id })}
        />
      ))}
      <SectionTitle>{t('medicines.recordDose')}</SectionTitle>
      <RepeatDoseRows doses={repeatDoses} onRepeat={repeatDose} />
      <Button
        variant="text"
        icon="clock-edit-outline"
        label={t('medicines.otherDose')}
        onPress={() => navigation.navigate('DoseEditor')}
      />
      {latestDoses.length > 0 && <SectionTitle>{t('medicines.dosesTaken')}</SectionTitle>}
    </View>
  );
}

export function MedicinesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQuery(loadMedicines);
  const doses = usePagedQuery(listDosePage);
  const addMedicine = () => navigation.navigate('MedicineEditor');
  const openDose = useCallback(
    (dose) => navigation.navigate('DoseEditor', { doseId: dose.id }),
    [navigation],
  );

  return (
    <Screen>
      <StackHeader title={t('medicines.title')} />
      <QueryContent query={query}>
        {(data) =>
          data.medicines.length === 0 ? (
            <NoMedicines onAdd={addMedicine} />
          ) : (
            <>
              <ListContent
                data={doses.data}
                renderItem={({ item }) => <DoseRow dose={item} onPress={openDose} />}
                onEndReached={doses.loadMore}
                ListHeaderComponent={<MedicineOverview {...data} />}
                ListFooterComponent={doses.error && <ErrorState onRetry={doses.reload} />}
                contentContainerStyle={styles.list}
              />
              <Footer>
                <Button icon="plus" label={t('medicines.add')} onPress={addMedicine} />
              </Footer>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP, paddingBottom: PAGE_PADDING },
  overview: { gap: CARD_GAP },
});
