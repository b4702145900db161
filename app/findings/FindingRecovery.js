import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { recoverFindingDraft, discardFindingDraft } from '../../actions/findings/findingDraft';
import { sweepPhotos } from '../../actions/findings/sweepPhotos';
import { useServices } from '../../context/ServicesContext';
import { getFindingDraft } from '../../db/findingDrafts';
import { useAction } from '../../hooks/useAction';

/**
 * Reopens the finding editor on the draft that an ended process left, and removes unreferenced
 * photo files at launch and after each use of the editor.
 */
export function FindingRecovery() {
  const navigation = useNavigation();
  const services = useServices();
  const [recoverPhotos] = useAction(() => recoverFindingDraft(services), 'findings.photos.failed');

  const recoverDraft = useEffectEvent(async () => {
    const draft = await services.database.read(getFindingDraft);
    if (draft) {
      await recoverPhotos();
      navigation.navigate('FindingEditor', { findingId: draft.id });
    }
    await sweepPhotos(services);
  });

  // The next launch repeats a recovery or cleanup that failed.
  useEffect(() => {
    recoverDraft().catch((error) => console.warn('recoverDraft failed', error));
  }, []);

  // The editor cannot discard its draft on unmount: it also unmounts when Android destroys the
  // activity. Only its removal from the navigation state means that the user left it.
  useEffect(() => {
    let wasEditorOpen = false;
    return navigation.addListener('state', () => {
      const isEditorOpen = navigation
        .getRootState()
        .routes.some(({ name }) => name === 'FindingEditor');
      if (wasEditorOpen && !isEditorOpen) {
        discardFindingDraft(services).catch((error) =>
          console.warn('discardFindingDraft failed', error),
        );
      }
      wasEditorOpen = isEditorOpen;
    });
  }, [navigation, services]);

  return null;
}
