import { useEffect, useState } from 'react';

import { launchDiary } from '../../actions/launchDiary';
import { ServicesContext, useServices } from '../../context/ServicesContext';
import { NewerSchemaError } from '../../db/migrate';
import { RecoveryScreen } from './RecoveryScreen';

/** Opens the database, and adds it to the services of children. */
export function DatabaseProvider({ children }) {
  const deviceServices = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ services, error }, setResult] = useState({});

  useEffect(() => {
    launchDiary(deviceServices).then(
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
