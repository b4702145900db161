import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { saveEntry } from '../../../actions/diary/changeEntry';
import { Footer } from '../../../components/layout/Footer';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { useFormatter } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { parseFieldInputs } from '../../../lib/values/fieldInput';
import { showToast } from '../../../store/toastStore';
import { closeForm } from './closeForm';

/** Validates and saves the form. onInvalidField receives the index of the first invalid module. */
export function SaveFooter({ store, record, onInvalidField, onClose }) {
  const { date, entry } = record;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const refusalKey = useStore(store, (state) => state.refusalKey);

  const [submitForm, isSaving] = useAction(async () => {
    const { templateVersionId, modules, inputs, note, isClosing } = store.getState();
    if (isClosing) return;
    Keyboard.dismiss();

    const { values, errors } = parseFieldInputs(modules, inputs, formatter, entry?.values);
    const invalidIndex = modules.findIndex((module) => module.id in errors);
    if (invalidIndex >= 0) {
      store.setState({ errors, refusalKey: 'common.fixErrors' });
      onInvalidField(invalidIndex);
      return;
    }
    if (Object.keys(values).length === 0) {
      store.setState({ refusalKey: 'diary.editor.answerMissing' });
      return;
    }

    await closeForm(store, () =>
      saveEntry(services, { date, templateVersionId, values, note: note.trim() }),
    );
    services.haptics.signalSuccess();
    showToast({ message: t('diary.editor.saved') });
    onClose();
  });

  return (
    <Footer>
      <FieldError message={refusalKey && t(refusalKey)} />
      <Button label={t('common.save')} isPending={isSaving} onPress={submitForm} />
    </Footer>
  );
}
