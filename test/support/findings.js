import { listFindingsPage, upsertFinding } from '../../db/findings';
import { createFinding } from '../../lib/findings/createFinding';
import { pressButton, pressControl } from './controls';
import { createTestDiary } from './createTestDiary';
import { renderApp } from './renderApp';
import { seedOnboarding } from './seedOnboarding';

/** Stores findings, each given by the fields that differ from a visit on 2027-01-12. */
export function seedFindings(services, findings) {
  return services.database.write(async (connection) => {
    for (const fields of findings) {
      const defaults = {
        id: services.createId(),
        type: 'visit',
        title: 'Check-up',
        startAt: '2027-01-12T08:30:00+01:00',
      };
      await upsertFinding(connection, createFinding({ ...defaults, ...fields }));
    }
  });
}

export function createLabValue(fields) {
  return {
    id: 'crp',
    name: 'CRP',
    comparator: null,
    value: 12,
    unit: 'mg/L',
    refLow: 0,
    refHigh: 5,
    ...fields,
  };
}

/** Returns the services of an onboarded diary that holds findings. */
export async function createFindingsDiary({ conditionCode, findings = [] } = {}) {
  const services = await createTestDiary();
  await seedOnboarding(services, { conditionCode });
  await seedFindings(services, findings);
  return services;
}

/** Lists the stored findings, newest first. */
export function readFindings(services) {
  return services.database.read((connection) =>
    listFindingsPage(connection, { type: null, after: null, limit: 100 }),
  );
}

export async function openFindingsTab(services) {
  await renderApp({ services });
  await pressControl('tab', 'Findings');
}

/** Launches the app and opens the editor on a new finding with the type label typeLabel. */
export async function openNewFinding(services, typeLabel = 'Episode') {
  await openFindingsTab(services);
  await pressButton('Add a finding');
  await pressControl('radio', typeLabel);
}

/** Launches the app and opens the editor on the stored finding whose title is title. */
export async function openSavedFinding(services, title) {
  await openFindingsTab(services);
  await pressButton(new RegExp(`^${title},`));
}
