import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { deleteEntryAndDraft, discardDraft } from '../../../actions/diary/changeEntry';
import { Button } from '../../../components/ui/Button';
import { useFormatter } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { closeForm } from './closeForm';

/** Discards the draft or deletes the saved entry, each after a confirmation. */
export function RemovalButtons({ store, record, onClose }) {
  const { date, entry } = record;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const services = useServices();
  const confirmAction = useConfirm();
  const hasDraft = useStore(store, (state) => state.hasDraft);

  const [confirmRemoval] = useAction(async (textKey, removeRecord) => {
    const isConfirmed = await confirmAction({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { date: formatDate(date, 'full') }),
      confirmLabel: t(`${textKey}.confirm`),
    });
    if (!isConfirmed) return;
    await closeForm(store, () => removeRecord(services, date));
    onClose();
  });

  const discardKey = entry ? 'diary.editor.discardChanges' : 'diary.editor.discardDraft';
  return (
    <View style={styles.buttons}>
      {hasDraft && (
        <Button
          variant="text"
          icon="undo-variant"
          label={t(`${discardKey}.label`)}
          onPress={() => confirmRemoval(discardKey, discardDraft)}
        />
      )}
      {entry && (
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('diary.editor.delete.label')}
          onPress={() => confirmRemoval('diary.editor.delete', deleteEntryAndDraft)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
});
