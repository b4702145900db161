import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAllData } from '../../actions/cleanup/deleteAllData';
import { LastBackupRow } from '../../components/backup/LastBackupRow';
import { SummaryTiles } from '../../components/backup/SummaryTiles';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { getDiarySummary } from '../../db/backup';
import { useAction } from '../../hooks/useAction';
import { useAlert } from '../../hooks/useAlert';
import { useQuery } from '../../hooks/useQuery';
import { isDeletionConfirmed } from '../../lib/isDeletionConfirmed';
import { showToast } from '../../store/toastStore';

export function DeleteAllScreen({ navigation }) {
  const { t } = useTranslation();
  const services = useServices();
  const showAlert = useAlert();
  const { mode } = useProfile();
  // The counts are optional: a diary that cannot be read can still be deleted.
  const { data: summary } = useQuery(getDiarySummary);
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setHasError(false);
  }

  // The commit resets isOnboarded, which returns to onboarding.
  const [deleteEverything, isDeleting] = useAction(async () => {
    if (!isDeletionConfirmed(text)) {
      setHasError(true);
      inputRef.current.focus();
    } else if (await deleteAllData(services)) {
      showToast({ message: t('deletion.done') });
    } else {
      await showAlert('deletion.incomplete');
    }
  }, 'deletion.failed');

  return (
    <Screen>
      <StackHeader title={t('deletion.title')} />
      <ScrollContent>
        <Banner
          icon="alert-outline"
          color="red"
          title={t('deletion.heading')}
          message={t('deletion.message')}
        />
        {mode === 'research' && (
          <Banner icon="flask-outline" message={t('deletion.researchNotice')} />
        )}
        {summary && <SummaryTiles summary={summary} />}
        <LastBackupRow
          title={t('backup.offer.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <TextField
          ref={inputRef}
          label={t('deletion.confirmLabel')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={text}
          error={hasError ? t('deletion.confirmError') : undefined}
          onChangeText={changeText}
        />
      </ScrollContent>
      <Footer>
        <Button
          icon="trash-can-outline"
          label={t('deletion.action')}
          isPending={isDeleting}
          onPress={deleteEverything}
        />
      </Footer>
    </Screen>
  );
}
