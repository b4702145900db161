import { getResearchStatus } from '../../actions/research/getResearchStatus';
import { joinResearch } from '../../actions/research/joinResearch';
import { upsertEntry, deleteEntry } from '../../db/entries';
import { upsertFinding } from '../../db/findings';
import { listModules } from '../../db/modules';
import { getCurrentTemplate } from '../../db/templates';
import { createFinding } from '../../lib/findings/createFinding';
import { createTestDiary } from './createTestDiary';
import { seedOnboarding } from './seedOnboarding';

const DEFAULT_CONSENT = { birthYearRange: null, sharesCondition: false, includesHistory: true };

export function giveConsent(services, consent) {
  return joinResearch(services, { ...DEFAULT_CONSENT, ...consent });
}

/** Returns onboarded services in documentation mode. options are those of seedOnboarding. */
export async function createDocumentationDiary(options) {
  const services = await createTestDiary();
  await seedOnboarding(services, options);
  return services;
}

/** Returns onboarded services in research mode. */
export async function createResearchDiary({ consent, ...options } = {}) {
  const services = await createDocumentationDiary(options);
  await giveConsent(services, consent);
  return services;
}

async function convertKeysToIds(connection, valuesByKey) {
  const modules = await listModules(connection);
  return Object.fromEntries(
    Object.entries(valuesByKey).map(([key, value]) => [
      modules.find((module) => module.key === key).id,
      value,
    ]),
  );
}

export function storeEntry(services, date, valuesByKey, note = '') {
  return services.database.write(async (connection) =>
    upsertEntry(connection, {
      id: services.createId(),
      date,
      templateVersionId: (await getCurrentTemplate(connection, 'daily')).id,
      note,
      values: await convertKeysToIds(connection, valuesByKey),
      createdAt: `${date}T20:00:00+01:00`,
      updatedAt: `${date}T20:00:00+01:00`,
    }),
  );
}

export function removeEntry(services, date) {
  return services.database.write((connection) => deleteEntry(connection, date));
}

/** values is keyed by module key. The defaults are an episode on 2027-01-14. */
export function storeFinding(services, { values = {}, ...fields } = {}) {
  return services.database.write(async (connection) =>
    upsertFinding(
      connection,
      createFinding({
        id: 'finding-1',
        type: 'episode',
        title: 'Fever',
        startAt: '2027-01-14T06:00:00+01:00',
        values: await convertKeysToIds(connection, values),
        ...fields,
      }),
    ),
  );
}

export function createLabValue(fields) {
  return { id: crypto.randomUUID(), comparator: null, refLow: null, refHigh: null, ...fields };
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
