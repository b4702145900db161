import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { getDatePart } from '../../lib/timestamps';
import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';
import { FactRow } from './FactRow';

export function ParticipationFacts({ status }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { participantNumber, consentedAt, lastUploadAt, queuedCount, failedCount } = status;
  return (
    <>
      <SectionTitle>{t('research.sections.participation')}</SectionTitle>
      <RowGroup>
        <FactRow
          icon="flask-outline"
          label={t('research.mode')}
          value={t('research.modes.research')}
        />
        <FactRow icon="pound" label={t('research.participantNumber')} value={participantNumber} />
        <FactRow
          icon="file-sign"
          label={t('research.consentedAt')}
          value={formatter.formatDate(getDatePart(consentedAt), 'medium')}
        />
      </RowGroup>

      <SectionTitle>{t('research.sections.uploads')}</SectionTitle>
      <RowGroup>
        <FactRow
          icon="clock-outline"
          label={t('research.lastUpload')}
          value={lastUploadAt ? formatter.formatTimestamp(lastUploadAt) : t('research.never')}
        />
        <FactRow icon="check" label={t('research.sent')} value={status.sentCount} />
        <FactRow icon="tray-full" label={t('research.queued')} value={queuedCount} />
        {failedCount > 0 && (
          <FactRow icon="alert-circle-outline" label={t('research.failed')} value={failedCount} />
        )}
      </RowGroup>
    </>
  );
}
