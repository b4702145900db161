import { useTranslation } from 'react-i18next';

import { formatBirthYearRange } from '../../lib/research/birthYearRanges';
import { Card } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { FactRow } from './FactRow';
import { RawPayload } from './RawPayload';

export function SharedProfileCard({ profile, isRaw }) {
  const { t } = useTranslation();
  const { participantNumber, consentVersion, birthYearRange, record } = profile;

  if (isRaw) {
    // The participant ID is masked because it authorizes deletion.
    const payload = { participantId: '••••••••', consentVersion, birthYearRange };
    return (
      <Card>
        <RawPayload payload={payload} />
        {record && <RawPayload payload={record} />}
      </Card>
    );
  }

  return (
    <RowGroup>
      <FactRow label={t('research.participantNumber')} value={participantNumber} />
      <FactRow label={t('research.shared.consentVersion')} value={consentVersion} />
      <FactRow
        label={t('research.birthYear')}
        value={birthYearRange ? formatBirthYearRange(birthYearRange) : t('research.notGiven')}
      />
      <FactRow
        label={t('research.shared.condition')}
        value={t(
          record ? `catalog.conditions.${record.values.condition}` : 'research.shared.notShared',
        )}
      />
    </RowGroup>
  );
}
