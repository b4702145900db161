import { getResearchStatus } from '../../actions/research/getResearchStatus';
import { joinResearch } from '../../actions/research/joinResearch';
import { createDiary } from './diary';

const DEFAULT_CONSENT = { birthYearRange: null, sharesCondition: false, includesHistory: true };

export function giveConsent(services, consent) {
  return joinResearch(services, { ...DEFAULT_CONSENT, ...consent });
}

/** Returns onboarded services in research mode. options are those of createDiary. */
export async function createResearchDiary({ consent, ...options } = {}) {
  const services = await createDiary(options);
  await giveConsent(services, consent);
  return services;
}

export function readResearchStatus(services) {
  return services.database.read((connection) => getResearchStatus(services, connection));
}

/** Holds the next response until release is called. requestStarted resolves once it is held. */
export function holdNextResponse({ researchServer }) {
  let release;
  let signalStart;
  const releasePromise = new Promise((resolve) => (release = resolve));
  const requestStarted = new Promise((resolve) => (signalStart = resolve));
  researchServer.addFaults({
    type: 'delayResponse',
    waitForRelease() {
      signalStart();
      return releasePromise;
    },
  });
  return { release, requestStarted };
}
