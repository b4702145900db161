import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadVideo } from '../../actions/tutorials/loadVideo';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** uri is set while the video can play. failure is a key of tutorials.failures. */
export function usePlayback({ id, isDownloaded }) {
  const services = useServices();
  const { connectivity, files } = services;
  const { language } = useTranslation().i18n;
  const [{ fileName, failure }, setResult] = useState({});

  // An uncached video shows the offline message on opening, instead of a Play button that fails.
  useEffect(() => {
    if (isDownloaded) return;
    connectivity.isConnected().then(
      (isConnected) => isConnected || setResult({ failure: 'offline' }),
      (error) => console.warn('connectivity.isConnected failed', error),
    );
  }, [connectivity, isDownloaded]);

  const [playVideo, isLoading] = useAction(async () => {
    setResult({});
    setResult(await loadVideo(services, id, language));
  }, 'tutorials.failures.download');

  // Without the removal, a retry would play the same damaged file.
  const [discardVideo] = useAction(async (error) => {
    console.warn(`Playback of fileName ${fileName} failed`, error);
    setResult({ failure: 'playback' });
    await files.remove('videos', fileName);
  }, 'tutorials.failures.playback');

  const uri = fileName && files.getUri('videos', fileName);
  return { uri, failure, isLoading, playVideo, discardVideo };
}
