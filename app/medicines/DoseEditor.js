import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveDose } from '../../actions/medicines/saveDose';
import { Footer } from '../../components/layout/Footer';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DoseFields } from '../../components/medicines/DoseFields';
import { RepeatDoseRows } from '../../components/medicines/RepeatDoseRows';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { deleteDose } from '../../db/doses';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRepeatDose } from '../../hooks/useRepeatDose';
import { useToday } from '../../hooks/useToday';
import {
  createDoseForm,
  getRepeatDose,
  listEpisodeRepeatDoses,
  listRepeatDoses,
  parseDoseForm,
} from '../../lib/medicines/doseForm';
import { getCurrentTimestamp } from '../../lib/timestamps';

/** Edits dose, or records a new one, on episode if it is given. medicines is not empty. */
export function DoseEditor({ dose, episode, medicines, latestDoses, onAddMedicine }) {
  const { t } = useTranslation();
  const services = useServices();
  const { clock } = services;
  const formatter = useFormatter();
  const today = useToday();
  const confirmAction = useConfirm();

  const isEpisodeOver = episode !== null && !episode.isOngoing;
  const repeatDoses = episode
    ? listEpisodeRepeatDoses(medicines, latestDoses, today)
    : listRepeatDoses(medicines, latestDoses, today);
  const [initialDose] = useState(
    () =>
      dose ?? {
        ...(repeatDoses[0] ?? getRepeatDose(medicines[0], latestDoses, today)),
        findingId: episode?.id ?? null,
        takenAt: isEpisodeOver ? episode.startAt : getCurrentTimestamp(clock),
      },
  );
  const { hasChanges, submitForm, ...fieldProps } = useForm(
    () => createDoseForm(initialDose, formatter),
    (form) =>
      parseDoseForm(form, {
        initialTakenAt: initialDose.takenAt,
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
        decimalSeparator: formatter.decimalSeparator,
      }),
  );
  const leaveScreen = useLeaveGuard(hasChanges);
  const repeatDose = useRepeatDose(leaveScreen);

  function selectMedicine(medicineId) {
    const medicine = medicines.find((candidate) => candidate.id === medicineId);
    const { amount, unit } = getRepeatDose(medicine, latestDoses, fieldProps.form.date);
    fieldProps.changeForm({ medicineId, amount: formatter.formatNumber(amount), unit });
  }

  const [saveForm, isSaving] = useAction(async () => {
    const fields = submitForm();
    if (!fields) return;
    await saveDose(services, { ...initialDose, ...fields });
    services.haptics.signalSuccess();
    leaveScreen();
  });

  const [removeDose] = useAction(async () => {
    if (!(await confirmAction({ title: t('medicines.deleteDose.title') }))) return;
    await services.database.write((connection) => deleteDose(connection, dose.id));
    leaveScreen();
  });

  return (
    <>
      <ScrollContent>
        {episode?.isOngoing && repeatDoses.length > 0 && (
          <>
            {/* A repeat leaves the screen, which would drop a typed lot number or amount. */}
            <RepeatDoseRows
              doses={repeatDoses}
              disabled={hasChanges}
              onRepeat={(repeated) => repeatDose({ ...repeated, findingId: episode.id })}
            />
            <SectionTitle>{t('medicines.otherDose')}</SectionTitle>
          </>
        )}
        <DoseFields
          {...fieldProps}
          medicines={medicines}
          today={today}
          onSelectMedicine={selectMedicine}
        />
        {dose ? (
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('medicines.deleteDose.action')}
            onPress={removeDose}
          />
        ) : (
          <Button variant="text" icon="plus" label={t('medicines.add')} onPress={onAddMedicine} />
        )}
      </ScrollContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSaving} onPress={saveForm} />
      </Footer>
    </>
  );
}
