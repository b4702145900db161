import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readCachedVideoList, refreshVideoList } from '../../actions/tutorials/videoList';
import { SHIPPED_VIDEOS } from '../../assets/tutorials';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { listSteps } from '../../lib/tutorials/listSteps';
import { mergeTutorials } from '../../lib/tutorials/mergeTutorials';
import { filterVideoFileNames } from '../../lib/tutorials/videoFileNames';

// The shipped list is complete without the cache and the server, so the screen shows no error.
const logFailure = (error) => console.warn('Updating the tutorial list failed', error);

/** Returns the Tutorials of the app's language, each with isDownloaded. */
export function useTutorials() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const services = useServices();
  const isResearchMode = useProfile().mode === 'research';
  const [serverVideos, setServerVideos] = useState([]);
  const [fileNames, setFileNames] = useState([]);

  useFocusEffect(
    useCallback(() => {
      readCachedVideoList(services, language).then(setServerVideos);
      services.files.list('videos').then(setFileNames, logFailure);
    }, [services, language]),
  );
  useEffect(() => {
    if (isResearchMode) refreshVideoList(services, language).then(setServerVideos, logFailure);
  }, [isResearchMode, services, language]);

  const shippedTutorials = SHIPPED_VIDEOS[language].map((video) => ({
    ...video,
    title: t(`tutorials.videos.${video.id}.title`),
    steps: listSteps(video.id, t).map(({ text }) => text),
  }));
  return mergeTutorials(shippedTutorials, serverVideos, {
    allowsRemoteThumbnails: isResearchMode,
  }).map((tutorial) => ({
    ...tutorial,
    isDownloaded: filterVideoFileNames(fileNames, tutorial.id, language).length > 0,
  }));
}
