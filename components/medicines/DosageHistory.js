import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../context/FormatterContext';
import { formatDosage } from '../../lib/medicines/formatDosage';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionTitle } from '../ui/SectionTitle';

/** Lists ended dosages, newest first. */
export function DosageHistory({ dosages }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (dosages.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('medicines.earlierDoses')}</SectionTitle>
      <RowGroup>
        {[...dosages].reverse().map((dosage) => (
          <GroupRow
            key={dosage.id}
            icon="history"
            label={formatDosage(dosage, formatter)}
            description={`${formatter.formatDate(dosage.startDate)} – ${formatter.formatDate(dosage.endDate)}`}
          />
        ))}
      </RowGroup>
    </>
  );
}
