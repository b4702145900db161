import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  changeEpisodeCount,
  continueEpisode,
  endEpisode,
  endEpisodeAtUnknownTime,
  startEpisode,
} from '../../actions/findings/episodes';
import { removeFinding } from '../../actions/findings/saveFinding';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRepeatDose } from '../../hooks/useRepeatDose';
import { formatFindingDuration } from '../../lib/findings/formatFindingDuration';
import { countSecondsBetween, getTimePart } from '../../lib/timestamps';
import { hideToast, showToast } from '../../store/toastStore';

/** Returns the handlers of the episode cards. All but onStart and onOpenDose receive an episode. */
export function useEpisodeActions(episodeName) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const services = useServices();
  const [runUndo] = useAction((undoChange) => undoChange());
  const repeatDose = useRepeatDose();
  const { startGuard, guardHandler } = useDoubleTapGuard();

  function offerUndo(message, undoChange) {
    startGuard();
    services.haptics.signalSuccess();
    showToast({ message, actionLabel: t('common.undo'), onAction: () => runUndo(undoChange) });
  }

  // An Undo that stayed visible could delete the episode under the screen that edits it.
  function openScreen(routeName, parameters) {
    hideToast();
    navigation.navigate(routeName, parameters);
  }

  const [onStart] = useAction(async () => {
    const { id, title, startAt } = await startEpisode(services, episodeName);
    const time = formatter.formatTime(getTimePart(startAt));
    offerUndo(t('episodes.started', { name: title, time }), () => removeFinding(services, id));
  });

  const [onEnd] = useAction(async ({ id }) => {
    const { title, startAt, endAt } = await endEpisode(services, id);
    const duration = formatFindingDuration(countSecondsBetween(startAt, endAt), { t, formatter });
    offerUndo(t('episodes.ended', { name: title, duration }), () => continueEpisode(services, id));
  });

  const [onEndUnknown] = useAction(async ({ id }) => {
    await endEpisodeAtUnknownTime(services, id);
    offerUndo(t('findings.editor.saved'), () => continueEpisode(services, id));
  });

  const [onContinue] = useAction(async ({ id }) => {
    await continueEpisode(services, id);
    startGuard();
  });

  const [onAddAnother] = useAction(async ({ id }) => {
    const buttonId = await services.dialogs.choose({
      title: t('episodes.another.title'),
      message: t('episodes.another.message'),
      buttons: [
        { id: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { id: 'start', label: t('episodes.another.startNew') },
        { id: 'count', label: t('episodes.another.count') },
      ],
    });
    if (buttonId === 'start') await onStart();
    if (buttonId === 'count') {
      const { episodeCount: count } = await changeEpisodeCount(services, id, 1);
      offerUndo(t('episodes.another.counted', { count }), () =>
        changeEpisodeCount(services, id, -1),
      );
    }
  });

  const handlers = {
    onStart,
    onEnd,
    onEndUnknown,
    onContinue,
    onAddAnother,
    onOpen: ({ id }) => openScreen('FindingEditor', { findingId: id }),
    onSetEnd: ({ id }) => openScreen('FindingEditor', { findingId: id, endMode: 'time' }),
    onRecordDose: ({ id }) => openScreen('DoseEditor', { findingId: id }),
    onRepeatDose: ({ id }, dose) => repeatDose({ ...dose, findingId: id }),
    onOpenDose: (dose) => openScreen('DoseEditor', { doseId: dose.id }),
  };
  // The cards replace each other, and with large text any button can move under the finger.
  return Object.fromEntries(
    Object.entries(handlers).map(([name, handler]) => [name, guardHandler(handler)]),
  );
}
