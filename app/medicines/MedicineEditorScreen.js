import { useTranslation } from 'react-i18next';

import { loadMedicine } from '../../actions/medicines/loadMedicines';
import { saveMedicine } from '../../actions/medicines/saveMedicine';
import { Footer } from '../../components/layout/Footer';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { DosageHistory } from '../../components/medicines/DosageHistory';
import { MedicineFields } from '../../components/medicines/MedicineFields';
import { PeriodFields } from '../../components/medicines/PeriodFields';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { deleteMedicine } from '../../db/medicines';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useInitialQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { isMedicineStopped } from '../../lib/medicines/dosages';
import {
  createMedicineForm,
  isDoseChanged,
  isPeriodAdded,
  parseMedicineForm,
} from '../../lib/medicines/medicineForm';

function MedicineEditor({ medicine, doseCount, initialValues }) {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { decimalSeparator } = formatter;
  const today = useToday();
  const confirmAction = useConfirm();
  const { hasChanges, submitForm, ...fieldProps } = useForm(
    () => ({ ...createMedicineForm(medicine, today, formatter), ...initialValues }),
    (currentForm) => parseMedicineForm(currentForm, medicine, decimalSeparator),
  );
  const { form, changeForm } = fieldProps;
  const leaveScreen = useLeaveGuard(hasChanges);

  const [saveForm, isSaving] = useAction(async () => {
    const fields = submitForm();
    if (!fields) return;
    await saveMedicine(services, { ...medicine, ...fields });
    services.haptics.signalSuccess();
    leaveScreen();
  });

  const [removeMedicine] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('medicines.delete.title', { name: medicine.name }),
      message: t('medicines.delete.message', { count: doseCount }),
    });
    if (!isConfirmed) return;
    await services.database.write((connection) => deleteMedicine(connection, medicine.id));
    leaveScreen();
  });

  return (
    <>
      <ScrollContent>
        <MedicineFields {...fieldProps} />
        <PeriodFields
          {...fieldProps}
          isAdded={isPeriodAdded(form, medicine, decimalSeparator)}
          canRestart={medicine !== null && isMedicineStopped(medicine, today) && !form.isRestart}
        />
        {isDoseChanged(form, medicine, decimalSeparator) && !form.isRestart && (
          <RowGroup>
            <SwitchRow
              label={t('medicines.correction')}
              description={t('medicines.correctionHint')}
              value={form.isCorrection}
              onValueChange={(isCorrection) => changeForm({ isCorrection })}
            />
          </RowGroup>
        )}
        {medicine && <DosageHistory dosages={medicine.dosages.slice(0, -1)} />}
        {medicine && (
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('medicines.delete.action')}
            onPress={removeMedicine}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSaving} onPress={saveForm} />
      </Footer>
    </>
  );
}

/** Route parameters: medicineId to edit a medicine, or kind to preselect it for a new one. */
export function MedicineEditorScreen({ route }) {
  const { t } = useTranslation();
  const { medicineId, kind } = route.params ?? {};
  const query = useInitialQuery(loadMedicine, medicineId);
  return (
    <Screen>
      <StackHeader title={t(medicineId ? 'medicines.medicine' : 'medicines.newMedicine')} />
      <QueryContent query={query}>
        {(data) => <MedicineEditor {...data} initialValues={kind && { kind }} />}
      </QueryContent>
    </Screen>
  );
}
