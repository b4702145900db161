import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LastBackupRow } from '../../components/backup/LastBackupRow';
import { SummaryTiles } from '../../components/backup/SummaryTiles';
import { Footer } from '../../components/layout/Footer';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../context/FormatterContext';
import { useSettings } from '../../context/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';

function ReplacementWarning({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('backup.restore.thisPhone')}</SectionTitle>
      <Banner
        icon="alert-outline"
        title={t('backup.restore.replaceWarning.title')}
        message={t('backup.restore.replaceWarning.message', {
          entries: t('backup.restore.replaceWarning.entries', { count: summary.entryCount }),
          findings: t('backup.restore.replaceWarning.findings', { count: summary.findingCount }),
        })}
      />
      <LastBackupRow
        title={t('backup.offer.title')}
        onPress={() => navigation.navigate('Backup')}
      />
    </>
  );
}

/** @param {{backup: import('../../actions/backup/inspectBackup').InspectedBackup}} props */
export function RestoreReview({ backup, currentSummary, onRestore, onChooseFile }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { isOnboarded } = useSettings();
  const confirmAction = useConfirm();
  const [shouldResumeResearch, setShouldResumeResearch] = useState(false);
  const { name, manifest, replacesParticipant } = backup;
  const withdrawalNotice = replacesParticipant ? t('backup.restore.withdrawalNotice') : null;

  const [confirmRestore] = useAction(async () => {
    const needsConfirmation = isOnboarded || replacesParticipant;
    const isConfirmed =
      !needsConfirmation ||
      (await confirmAction({
        title: t('backup.restore.confirm.title'),
        message: [t('backup.restore.confirm.message'), withdrawalNotice]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('backup.restore.confirm.action'),
      }));
    if (isConfirmed) await onRestore({ shouldResumeResearch });
  });

  return (
    <>
      <ScrollContent>
        <ListRow
          icon="file-check-outline"
          color="green"
          title={t('backup.restore.backupOf', { time: formatTimestamp(manifest.createdAt) })}
          subtitle={name}
        />
        <SectionTitle>{t('backup.restore.contents')}</SectionTitle>
        <SummaryTiles summary={manifest.summary} />
        {isOnboarded && <ReplacementWarning summary={currentSummary} />}
        {(withdrawalNotice || manifest.participantId) && (
          <SectionTitle>{t('backup.restore.research')}</SectionTitle>
        )}
        {withdrawalNotice && <Banner icon="flask-outline" message={withdrawalNotice} />}
        {manifest.participantId && (
          <RowGroup>
            <SwitchRow
              label={t('backup.restore.resumeResearch')}
              description={t('backup.restore.resumeResearchHint')}
              value={shouldResumeResearch}
              onValueChange={setShouldResumeResearch}
            />
          </RowGroup>
        )}
        <Text variant="caption" color="secondaryText">
          {t('backup.restore.lockNotice')}
        </Text>
        <Button variant="text" label={t('backup.restore.chooseOtherFile')} onPress={onChooseFile} />
      </ScrollContent>
      <Footer>
        <Button label={t('backup.restore.action')} onPress={confirmRestore} />
      </Footer>
    </>
  );
}
