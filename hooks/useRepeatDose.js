import { useTranslation } from 'react-i18next';

import { saveDose } from '../actions/medicines/saveDose';
import { useFormatter } from '../context/FormatterContext';
import { useServices } from '../context/ServicesContext';
import { deleteDose } from '../db/doses';
import { formatAmount } from '../lib/medicines/formatDosage';
import { showToast } from '../store/toastStore';
import { useAction } from './useAction';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Returns a handler that records a dose as taken now, offers Undo, and then calls onSaved. */
export function useRepeatDose(onSaved) {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const { startGuard, guardHandler } = useDoubleTapGuard();

  const [undoDose] = useAction((doseId) =>
    services.database.write((connection) => deleteDose(connection, doseId)),
  );
  const [repeatDose] = useAction(async (dose) => {
    const doseId = await saveDose(services, dose);
    startGuard();
    services.haptics.signalSuccess();
    showToast({
      message: t('medicines.doseSaved', {
        name: dose.medicineName,
        amount: formatAmount(dose, formatter),
      }),
      actionLabel: t('common.undo'),
      onAction: () => undoDose(doseId),
    });
    onSaved?.();
  });
  return guardHandler(repeatDose);
}
