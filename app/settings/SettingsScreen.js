import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { GroupRow } from '../../components/ui/GroupRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useFormatter } from '../../context/FormatterContext';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { getCurrentTemplate } from '../../db/templates';
import { useQuery } from '../../hooks/useQuery';
import { getDatePart } from '../../lib/timestamps';
import { AppLockRow } from '../lock/AppLockRow';
import { ReminderRow } from '../reminders/ReminderRow';
import { PreferenceRow } from './PreferenceRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const { formatDate } = useFormatter();
  const { mode } = useProfile();
  const { lastExportAt, lastBackupAt } = useSettings();
  const { data: template } = useQuery(getCurrentTemplate, 'daily');

  const formatLastTime = (timestamp) =>
    timestamp ? formatDate(getDatePart(timestamp)) : t('settings.never');
  const getLinkProps = (labelKey, routeName, parameters) => ({
    label: t(`settings.${labelKey}`),
    onPress: () => navigation.navigate(routeName, parameters),
  });

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScrollContent>
        <SectionTitle style={styles.firstTitle}>{t('settings.groups.diary')}</SectionTitle>
        <RowGroup>
          <GroupRow
            icon="view-grid-outline"
            value={template && t('settings.activeCount', { count: template.modules.length })}
            {...getLinkProps('modules', 'ModuleSetup', { scope: 'daily' })}
          />
          <GroupRow
            icon="flash-outline"
            {...getLinkProps('episodeQuestions', 'ModuleSetup', { scope: 'episode' })}
          />
          <GroupRow icon="pill" {...getLinkProps('medicines', 'Medicines')} />
          <ReminderRow />
          <GroupRow
            icon="flask-outline"
            value={t(mode === 'research' ? 'common.on' : 'common.off')}
            {...getLinkProps('research', 'Research')}
          />
        </RowGroup>

        <SectionTitle>{t('settings.groups.data')}</SectionTitle>
        <RowGroup>
          <GroupRow
            icon="export-variant"
            value={formatLastTime(lastExportAt)}
            {...getLinkProps('export', 'Export')}
          />
          <GroupRow
            icon="content-save-outline"
            value={formatLastTime(lastBackupAt)}
            {...getLinkProps('backup', 'Backup')}
          />
          <GroupRow icon="backup-restore" {...getLinkProps('restore', 'Restore')} />
          <AppLockRow />
        </RowGroup>

        <SectionTitle>{t('settings.groups.preferences')}</SectionTitle>
        <RowGroup>
          <PreferenceRow
            settingKey="appearance"
            icon="brightness-6"
            values={['system', 'light', 'dark']}
          />
          <PreferenceRow settingKey="language" icon="translate" values={['system', 'en', 'de']} />
        </RowGroup>

        <SectionTitle>{t('settings.groups.help')}</SectionTitle>
        <RowGroup>
          <GroupRow icon="play-circle-outline" {...getLinkProps('tutorials', 'Tutorials')} />
          <GroupRow icon="shield-lock-outline" {...getLinkProps('about', 'About')} />
        </RowGroup>

        <RowGroup borderColor="red" style={styles.dangerCard}>
          <GroupRow
            icon="trash-can-outline"
            color="red"
            {...getLinkProps('deleteAll', 'DeleteAll')}
          />
        </RowGroup>
        <Text variant="caption" color="secondaryText" style={styles.version}>
          {t('settings.version', { version: appInfo.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstTitle: { marginTop: 0 },
  dangerCard: { marginTop: 12 },
  version: { marginTop: 8, textAlign: 'center' },
});
