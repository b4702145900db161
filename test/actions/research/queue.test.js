import { getParticipantId } from '../../../actions/research/backupIdentity';
import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { createDiary } from '../../support/diary';
import { removeEntry, storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';
import {
  createResearchDiary,
  giveConsent,
  holdNextResponse,
  readResearchStatus,
} from '../../support/research';

/** Makes the server's sequence number 50, as another phone with the same backup would. */
async function advanceServerSequence(services) {
  await services.researchApi.sendBatch({
    participantId: await services.database.read((connection) =>
      getParticipantId(services, connection),
    ),
    consentVersion: '2027-01',
    birthYearRange: null,
    sequenceNumber: 50,
    records: [{ key: 'entry', dayOffset: 0, values: { pain: 10 } }],
  });
}

test('documentation mode queues nothing', async () => {
  const services = await createDiary();

  await storeEntry(services, '2027-01-14', { pain: 1 });
  await storeFinding(services);

  expect((await readResearchStatus(services)).queuedCount).toBe(0);
});

test('a save that rolls back queues nothing', async () => {
  const services = await createResearchDiary();
  services.databaseFaults.shouldFailWrites = true;

  await expect(storeEntry(services, '2027-01-14', { pain: 1 })).rejects.toThrow('SQLITE_FULL');

  expect((await readResearchStatus(services)).queuedCount).toBe(0);
});

test('joining with history counts days from the first entry', async () => {
  const services = await createDiary();
  await storeEntry(services, '2027-01-12', { pain: 2 });
  await storeEntry(services, '2027-01-10', { pain: 1 });
  await storeFinding(services, { startAt: '2027-01-09T10:00:00+01:00' });
  await giveConsent(services, { includesHistory: true });

  await uploadPendingBatches(services);

  expect(services.researchServer.listRecords()).toMatchObject([
    { key: 'finding_episode', dayOffset: -1 },
    { key: 'entry', dayOffset: 0 },
    { key: 'entry', dayOffset: 2 },
  ]);
});

describe('after joining without history', () => {
  let services;

  beforeEach(async () => {
    services = await createDiary();
    await storeEntry(services, '2027-01-10', { pain: 1 });
    await storeFinding(services);
    await giveConsent(services, { includesHistory: false });
  });

  test('editing or deleting an earlier record sends nothing', async () => {
    await storeEntry(services, '2027-01-10', { pain: 2 });
    await storeFinding(services, { severity: 5 });
    await removeEntry(services, '2027-01-10');

    await uploadPendingBatches(services);

    expect(services.researchServer.requests).toEqual([]);
  });

  test('earlier records stay out when everything is queued again', async () => {
    await storeEntry(services, '2027-01-14', { pain: 4 });
    await advanceServerSequence(services);

    await uploadPendingBatches(services);

    expect(services.researchServer.listRecords()).toEqual([
      { key: 'entry', dayOffset: 0, values: { pain: 4 } },
    ]);
  });
});

test('lastSequenceNumber is adopted, and sent records are sent again', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-13', { pain: 1 });
  await uploadPendingBatches(services);
  await advanceServerSequence(services);
  await storeEntry(services, '2027-01-14', { pain: 2 });

  await uploadPendingBatches(services);

  expect(services.researchServer.requests.at(-1).body).toMatchObject({
    sequenceNumber: 51,
    records: [{ values: { pain: 1 } }, { values: { pain: 2 } }],
  });
});

test('an entry can be saved during a request, and is then sent again', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-14', { pain: 1 });
  const { requestStarted, release } = holdNextResponse(services);
  const upload = uploadPendingBatches(services);
  await requestStarted;

  await storeEntry(services, '2027-01-14', { pain: 9 });
  release();
  await upload;

  expect(services.researchServer.listRecords()).toMatchObject([{ values: { pain: 9 } }]);
});

test('a 410 switches to documentation mode', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-14', { pain: 1 });
  services.researchServer.addFaults({ type: 'refuse', status: 410 });

  await uploadPendingBatches(services);

  expect(await readResearchStatus(services)).toMatchObject({ state: 'off', queuedCount: 0 });
});

test('a response for a previous identity does not mark records of the new one as sent', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-14', { pain: 1 });
  const { requestStarted, release } = holdNextResponse(services);
  const upload = uploadPendingBatches(services);
  await requestStarted;

  await giveConsent(services);
  services.connectivity.setConnected(false);
  release();
  await upload;

  expect(await readResearchStatus(services)).toMatchObject({ queuedCount: 1, lastUploadAt: null });
});
