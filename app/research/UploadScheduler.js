import { useEffect } from 'react';

import { startUploader } from '../../actions/research/startUploader';
import { useServices } from '../../context/ServicesContext';

/** Mounted in every mode and during onboarding, because a withdrawal can be pending in any. */
export function UploadScheduler() {
  const services = useServices();
  useEffect(() => {
    const uploader = startUploader(services, (error) => console.warn('Uploader failed', error));
    return uploader.stop;
  }, [services]);
  return null;
}
