import { useTranslation } from 'react-i18next';

import { loadDoseEditor } from '../../actions/medicines/loadMedicines';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { NoMedicines } from '../../components/medicines/NoMedicines';
import { useQuery } from '../../hooks/useQuery';
import { DoseEditor } from './DoseEditor';

/** Route parameters: doseId to edit a dose, or findingId to record one on an episode. */
export function DoseEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useQuery(loadDoseEditor, route.params ?? {});
  const kind = route.params?.findingId ? 'as_needed' : undefined;
  const addMedicine = () => navigation.navigate('MedicineEditor', { kind });
  return (
    <Screen>
      <StackHeader title={t('medicines.doseTitle')} />
      <QueryContent query={query}>
        {(data) =>
          data.medicines.length === 0 ? (
            <NoMedicines onAdd={addMedicine} />
          ) : (
            <DoseEditor {...data} onAddMedicine={addMedicine} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
