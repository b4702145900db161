import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockOverlay } from '../../components/lock/LockOverlay';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { DialogGuard } from './DialogGuard';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

/** Mounts children after the first unlock. A later lock only covers them, so typed text stays. */
export function AppLockGate({ children }) {
  const { screenPrivacy } = useServices();
  const { isAppLockEnabled } = useSettings();
  const { isLocked, isCovered, unlock } = useLockState(isAppLockEnabled);
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => {
    screenPrivacy
      .setEnabled(isAppLockEnabled)
      .catch((error) =>
        console.warn(`screenPrivacy.setEnabled(${isAppLockEnabled}) failed`, error),
      );
  }, [screenPrivacy, isAppLockEnabled]);

  if (!wasUnlocked) return <LockScreen onUnlock={unlock} />;

  const isHidden = isLocked || isCovered;
  return (
    <>
      <View aria-hidden={isHidden} collapsable={false} style={styles.content}>
        <DialogGuard isLocked={isLocked}>{children}</DialogGuard>
      </View>
      {isHidden && <LockOverlay>{isLocked && <LockScreen onUnlock={unlock} />}</LockOverlay>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
