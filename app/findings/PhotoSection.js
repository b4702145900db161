import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { MAX_PHOTO_COUNT } from '../../constants/findingLimits';
import { useServices } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';

/** Returns whether the camera permission is denied. It is read again whenever isPicking changes. */
function useIsCameraDenied(isPicking) {
  const { photoPicker } = useServices();
  const [permission, reloadPermission] = useDeviceStatus(photoPicker.getCameraPermission);

  useEffect(() => {
    reloadPermission();
  }, [reloadPermission, isPicking]);
  return permission === 'denied';
}

/** onAdd receives a function that opens a picker and resolves with photo URIs. */
export function PhotoSection({ attachments, isPending, onAdd, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoPicker, systemSettings } = useServices();
  const confirmAction = useConfirm();
  const isCameraDenied = useIsCameraDenied(isPending);
  const freeCount = MAX_PHOTO_COUNT - attachments.length;

  function openPhoto(initialIndex) {
    const fileNames = attachments.map((attachment) => attachment.fileName);
    navigation.navigate('PhotoViewer', { fileNames, initialIndex });
  }

  async function removePhoto(index) {
    const dialog = {
      title: t('findings.photos.removeTitle'),
      confirmLabel: t('findings.editor.remove'),
    };
    if (await confirmAction(dialog)) onChange(attachments.filter((_, other) => other !== index));
  }

  function renderButton(name, icon, pickUris) {
    return (
      <Button
        variant="outline"
        icon={icon}
        label={t(`findings.photos.${name}`)}
        disabled={isPending}
        onPress={() => onAdd(pickUris)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('findings.photos.title')}</SectionTitle>
      {attachments.length > 0 && (
        <PhotoGrid attachments={attachments} onOpen={openPhoto} onRemove={removePhoto} />
      )}
      {freeCount > 0 && isCameraDenied && (
        <Banner icon="camera-off-outline" message={t('findings.photos.cameraDenied')}>
          <Button
            isCompact
            variant="outline"
            label={t('common.openSettings')}
            onPress={() => systemSettings.openAppSettings()}
          />
        </Banner>
      )}
      {freeCount > 0 ? (
        <View style={styles.buttons}>
          {!isCameraDenied && renderButton('take', 'camera-outline', () => photoPicker.takePhoto())}
          {renderButton('choose', 'image-multiple-outline', () =>
            photoPicker.pickPhotos(freeCount),
          )}
        </View>
      ) : (
        <Banner color="teal" message={t('findings.photos.limit', { max: MAX_PHOTO_COUNT })} />
      )}
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {t('findings.photos.count', { count: attachments.length, max: MAX_PHOTO_COUNT })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 12 },
  caption: { paddingHorizontal: 4 },
});
