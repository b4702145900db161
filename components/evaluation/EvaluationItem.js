import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingRow } from '../findings/FindingRow';
import { SectionTitle } from '../ui/SectionTitle';
import { CountsCard } from './CountsCard';
import { HeadlineTiles } from './HeadlineTiles';
import { LabCard } from './LabCard';
import { MedicineChangesCard } from './MedicineChangesCard';
import { ModuleChartCard } from './ModuleChartCard';
import { MonthlyCard } from './MonthlyCard';
import { OverviewCard } from './OverviewCard';
import { TextCard } from './TextCard';

function Heading({ titleKey }) {
  const { t } = useTranslation();
  return <SectionTitle>{t(titleKey)}</SectionTitle>;
}

function TimelineRow({ finding, onOpenFinding }) {
  return <FindingRow finding={finding} dateStyle="medium" onPress={onOpenFinding} />;
}

const COMPONENTS_BY_TYPE = {
  headlines: HeadlineTiles,
  overview: OverviewCard,
  monthly: MonthlyCard,
  numeric: ModuleChartCard,
  time: ModuleChartCard,
  counts: CountsCard,
  text: TextCard,
  medicineChanges: MedicineChangesCard,
  lab: LabCard,
  heading: Heading,
  finding: TimelineRow,
};

/** Renders one result of listScreenItems. */
export const EvaluationItem = memo(function EvaluationItem({ item, ...sharedProps }) {
  const { key, type, ...itemProps } = item;
  const Component = COMPONENTS_BY_TYPE[type];
  return <Component {...sharedProps} {...itemProps} />;
});
