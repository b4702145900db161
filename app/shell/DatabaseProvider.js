import { useEffect, useState } from 'react';

import { launchDiary } from '../../actions/launchDiary';
import { ServicesContext, useServices } from '../../context/ServicesContext';
import { NewerSchemaError } from '../../db/migrate';
import { RecoveryScreen } from './RecoveryScreen';

const launchesByServices = new WeakMap();

/**
 * Android remounts the app in the same JavaScript runtime when it recreates the activity. A second
 * launch would get the same native connection, which closes when the first handle is collected.
 */
function launchDiaryOnce(deviceServices) {
  if (!launchesByServices.has(deviceServices)) {
    const launch = launchDiary(deviceServices).catch((error) => {
      launchesByServices.delete(deviceServices);
      throw error;
    });
    launchesByServices.set(deviceServices, launch);
  }
  return launchesByServices.get(deviceServices);
}

/** Opens the database, and adds it to the services of children. */
export function DatabaseProvider({ children }) {
  const deviceServices = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ services, error }, setResult] = useState({});

  useEffect(() => {
    launchDiaryOnce(deviceServices).then(
      (database) => setResult({ services: { ...deviceServices, database } }),
      (openError) => {
        console.warn(`launchDiary failed on attempt ${attemptCount}`, openError);
        setResult({ error: openError });
      },
    );
  }, [deviceServices, attemptCount]);

  function retryOpening() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  if (error) {
    const reason = error instanceof NewerSchemaError ? 'newerDiary' : 'openFailed';
    return <RecoveryScreen reason={reason} onRetry={retryOpening} />;
  }
  return services ? <ServicesContext value={services}>{children}</ServicesContext> : null;
}
