import fc from 'fast-check';

import { retryUploads } from '../../../actions/research/retryUploads';
import { sendPendingWithdrawals } from '../../../actions/research/sendPendingWithdrawals';
import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { withdrawFromResearch } from '../../../actions/research/withdrawFromResearch';
import { deleteFinding } from '../../../db/findings';
import { addDays } from '../../../lib/dates';
import { removeEntry, storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';
import { createResearchDiary, readResearchStatus } from '../../support/research';

// Few days and findings, so that changes often hit a record that is already queued or sent.
const day = fc.integer({ min: -2, max: 2 });
const score = fc.integer({ min: 0, max: 10 });
const findingId = fc.constantFrom('a', 'b');

const change = fc.oneof(
  fc.record({ type: fc.constant('saveEntry'), day, score }),
  fc.record({ type: fc.constant('deleteEntry'), day }),
  fc.record({
    type: fc.constant('saveFinding'),
    findingId,
    findingType: fc.constantFrom('visit', 'imaging'),
    day,
    score,
  }),
  fc.record({ type: fc.constant('deleteFinding'), findingId }),
);

const fault = fc.constantFrom(
  { type: 'loseRequest' },
  { type: 'loseResponse' },
  { type: 'delayRequest' },
  { type: 'refuse', status: 503 },
  { type: 'refuse', status: 400 },
);

const step = fc.oneof(
  { arbitrary: change, weight: 4 },
  { arbitrary: fc.record({ type: fc.constant('uploadWithFault'), fault }), weight: 3 },
  fc.record({ type: fc.constant('changeInFlight'), change }),
  fc.constantFrom({ type: 'upload' }, { type: 'deliverDelayed' }),
);

const history = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' });

/** Applies steps to the app, and to a model of the records that the server should end with. */
async function createSimulation() {
  const services = await createResearchDiary();
  const server = services.researchServer;
  const expectedRecords = new Map();
  let originDay;

  function expectRecord(identity, key, day, values) {
    originDay ??= day;
    expectedRecords.set(identity, { key, dayOffset: day - originDay, values });
  }

  async function upload(...faults) {
    services.clock.advanceMinutes(60);
    server.addFaults(...faults);
    await uploadPendingBatches(services);
    server.clearFaults();
  }

  const handlers = {
    async saveEntry({ day, score }) {
      await storeEntry(services, addDays('2027-01-10', day), { pain: score });
      expectRecord(day, 'entry', day, { pain: score });
    },
    async deleteEntry({ day }) {
      await removeEntry(services, addDays('2027-01-10', day));
      expectedRecords.delete(day);
    },
    async saveFinding({ findingId, findingType, day, score }) {
      const startAt = `${addDays('2027-01-10', day)}T23:30:00-08:00`;
      await storeFinding(services, { id: findingId, type: findingType, startAt, severity: score });
      expectRecord(findingId, `finding_${findingType}`, day, { severity: score });
    },
    async deleteFinding({ findingId }) {
      await services.database.write((connection) => deleteFinding(connection, findingId));
      expectedRecords.delete(findingId);
    },
    upload: () => upload(),
    uploadWithFault: ({ fault }) => upload(fault),
    changeInFlight: ({ change }) =>
      upload({ type: 'delayResponse', waitForRelease: () => handlers[change.type](change) }),
    deliverDelayed: () => server.deliverDelayedRequests(),
  };

  return {
    services,
    expectedRecords,
    async runSteps(steps) {
      for (const step of steps) await handlers[step.type](step);
    },
  };
}

function serializeRecords(records) {
  return [...records]
    .map(({ key, dayOffset, values }) => JSON.stringify([key, dayOffset, values]))
    .sort();
}

test('the server ends with the records of the phone after any history of faults', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const { services, expectedRecords, runSteps } = await createSimulation();
      await runSteps(steps);

      await retryUploads(services);
      await runSteps([{ type: 'upload' }, { type: 'deliverDelayed' }]);

      expect(serializeRecords(services.researchServer.listRecords())).toEqual(
        serializeRecords(expectedRecords.values()),
      );
      expect(await readResearchStatus(services)).toMatchObject({
        sentCount: expectedRecords.size,
        queuedCount: 0,
        failedCount: 0,
      });
    }),
  );
});

test('a withdrawal that races with uploads leaves no record', async () => {
  await fc.assert(
    fc.asyncProperty(history, history, async (stepsBefore, stepsAfter) => {
      const { services, runSteps } = await createSimulation();
      await runSteps(stepsBefore);

      await Promise.all([
        runSteps([{ type: 'upload' }, ...stepsAfter]),
        withdrawFromResearch(services),
      ]);
      await sendPendingWithdrawals(services, new Map());
      await runSteps([{ type: 'deliverDelayed' }]);

      expect(services.researchServer.listRecords()).toEqual([]);
      expect(await readResearchStatus(services)).toMatchObject({ state: 'off', queuedCount: 0 });
    }),
    { numRuns: 30 },
  );
});
