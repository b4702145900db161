import { useTranslation } from 'react-i18next';

import { GroupRow } from '../ui/GroupRow';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';

const TABLE_ICONS = {
  entries: 'book-open-variant-outline',
  findings: 'clipboard-pulse-outline',
  'lab-values': 'test-tube',
  medicines: 'pill',
  doses: 'clock-check-outline',
  modules: 'view-grid-outline',
  profile: 'account-outline',
};

/** Lists the tables of the export. Each file in exportedFiles gets its row count and a button. */
export function ExportFileList({ exportedFiles, onShare }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(TABLE_ICONS).map(([tableName, icon]) => {
        const file = exportedFiles.find((candidate) => candidate.tableName === tableName);
        const name = t(`export.tables.${tableName}.name`);
        return (
          <GroupRow
            key={tableName}
            icon={icon}
            label={name}
            description={
              file
                ? t('export.rowCount', { count: file.rowCount })
                : t(`export.tables.${tableName}.description`)
            }
            trailing={
              file && (
                <IconButton
                  icon="export-variant"
                  color="red"
                  label={t('export.share', { name })}
                  onPress={() => onShare(file)}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}
