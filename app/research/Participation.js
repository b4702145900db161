import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { resumeUploads } from '../../actions/research/resumeUploads';
import { retryUploads } from '../../actions/research/retryUploads';
import { setConditionSharing } from '../../actions/research/setConditionSharing';
import { withdrawFromResearch } from '../../actions/research/withdrawFromResearch';
import { ParticipationFacts } from '../../components/research/ParticipationFacts';
import { UploadStatusCard } from '../../components/research/UploadStatusCard';
import { GroupRow } from '../../components/ui/GroupRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { getUploadStatus } from '../../lib/research/getUploadStatus';
import { showToast } from '../../store/toastStore';

/** The Research screen's content in research mode. */
export function Participation({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const confirmAction = useConfirm();
  const uploadStatus = getUploadStatus(status);
  const hasParticipantId = status.state !== 'needsConsent';

  const [retrySending] = useAction(() => retryUploads(services));
  const [resumeSending] = useAction(() => resumeUploads(services));
  const [shareCondition] = useAction((isShared) => setConditionSharing(services, isShared));
  const [confirmWithdrawal] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('research.withdrawal.title'),
      message: t(`research.withdrawal.${hasParticipantId ? 'message' : 'messageWithoutKey'}`),
      confirmLabel: t('research.withdrawal.action'),
    });
    if (!isConfirmed) return;
    await withdrawFromResearch(services);
    showToast({ message: t('research.withdrawal.done') });
  });

  const statusActions = {
    delayed: retrySending,
    failed: retrySending,
    paused: resumeSending,
    needsConsent: () => navigation.navigate('Consent'),
  };

  return (
    <>
      <UploadStatusCard
        uploadStatus={uploadStatus}
        lastError={status.lastError}
        onAction={statusActions[uploadStatus]}
      />
      <ParticipationFacts status={status} />

      <SectionTitle>{t('research.sections.data')}</SectionTitle>
      <RowGroup>
        <GroupRow
          icon="eye-outline"
          label={t('research.shared.link')}
          onPress={() => navigation.navigate('SharedData')}
        />
        {hasParticipantId && (
          <SwitchRow
            icon="dna"
            label={t('research.shareCondition')}
            value={status.sharesCondition}
            onValueChange={shareCondition}
          />
        )}
      </RowGroup>
      <RowGroup borderColor="red">
        <GroupRow
          icon="hand-back-left-outline"
          color="red"
          label={t('research.withdrawal.action')}
          onPress={confirmWithdrawal}
        />
      </RowGroup>
    </>
  );
}
