import { ProfileContext } from '../../context/ProfileContext';
import { SettingsContext } from '../../context/SettingsContext';
import { getProfile } from '../../db/profile';
import { getSettings } from '../../db/settings';
import { useLiveQuery } from '../../hooks/useQuery';
import { PresentationProvider } from './PresentationProvider';
import { RecoveryScreen } from './RecoveryScreen';

async function loadPreferences(connection) {
  return { profile: await getProfile(connection), settings: await getSettings(connection) };
}

/** Provides the stored profile and settings, and the theme and language that they select. */
export function PreferencesProvider({ children }) {
  const { data, error, isLoading, reload } = useLiveQuery(loadPreferences);

  if (error) return <RecoveryScreen reason="openFailed" onRetry={reload} />;
  if (isLoading) return null;

  const { profile, settings } = data;
  return (
    <ProfileContext value={profile}>
      <SettingsContext value={settings}>
        <PresentationProvider appearance={settings.appearance} languageSetting={settings.language}>
          {children}
        </PresentationProvider>
      </SettingsContext>
    </ProfileContext>
  );
}
