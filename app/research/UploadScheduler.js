import { useEffect } from 'react';

import { startUploader } from '../../actions/research/startUploader';
import { useServices } from '../../context/ServicesContext';

/** Mounted in every mode and during onboarding, because a withdrawal can be pending in any. */
export function UploadScheduler() {
  const services = useServices();
  useEffect(
    () => startUploader(services, (error) => console.warn('Uploader failed', error)),
    [services],
  );
  return null;
}
