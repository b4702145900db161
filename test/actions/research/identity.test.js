import {
  getParticipantId,
  restoreResearchIdentity,
} from '../../../actions/research/backupIdentity';
import { resumeUploads } from '../../../actions/research/resumeUploads';
import { sendPendingWithdrawals } from '../../../actions/research/sendPendingWithdrawals';
import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { withdrawFromResearch } from '../../../actions/research/withdrawFromResearch';
import { insertResearchIdentity } from '../../../db/research/identity';
import { queueExistingRecords } from '../../../db/research/queue';
import { hashParticipantId } from '../../../lib/research/credentials';
import { createBackupBytes, restoreBytes } from '../../support/backups';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { createResearchDiary, giveConsent, readResearchStatus } from '../../support/research';

const BACKUP_ID = '6f1c2a9e-3b4d-4e5f-8a7b-0c1d2e3f4a5b';

function readParticipantId(services) {
  return services.database.read((connection) => getParticipantId(services, connection));
}

async function sendAllRequests(services) {
  await sendPendingWithdrawals(services, new Map());
  await uploadPendingBatches(services);
}

async function runWithFailingCommit(services, action) {
  services.databaseFaults.shouldFailWrites = true;
  await expect(action()).rejects.toThrow('SQLITE_FULL');
  services.databaseFaults.shouldFailWrites = false;
}

/** Restores a backup of the current diary under participantId; null means documentation mode. */
function restoreBackup(services, participantId) {
  return services.database.write((connection) =>
    restoreResearchIdentity(services, connection, participantId, async () => {
      if (!participantId) return;
      await insertResearchIdentity(connection, {
        participantHash: hashParticipantId(participantId),
        consentVersion: '2027-01',
        consentedAt: '2027-01-01T10:00:00+01:00',
        sharesCondition: false,
      });
      await queueExistingRecords(connection);
    }),
  );
}

describe('withdrawal', () => {
  test('several IDs can be pending, and a new consent keeps its own ID', async () => {
    const services = await createDiary();
    const withdrawnIds = [];
    for (let index = 0; index < 2; index += 1) {
      await giveConsent(services);
      withdrawnIds.push(await readParticipantId(services));
      await withdrawFromResearch(services);
    }
    await giveConsent(services);

    await sendAllRequests(services);

    expect(services.researchServer.listWithdrawnIds()).toEqual(withdrawnIds);
    expect((await readResearchStatus(services)).state).toBe('on');
  });

  test('a second consent withdraws the ID of the first', async () => {
    const services = await createResearchDiary();
    const previousId = await readParticipantId(services);
    await giveConsent(services);

    await sendAllRequests(services);

    expect(services.researchServer.listWithdrawnIds()).toEqual([previousId]);
  });

  test('it completes although its database commit failed', async () => {
    const services = await createResearchDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    await runWithFailingCommit(services, () => withdrawFromResearch(services));

    await sendAllRequests(services);

    expect(services.researchServer.requests).toMatchObject([{ path: '/research/withdraw' }]);
    expect(await readResearchStatus(services)).toMatchObject({ state: 'off', queuedCount: 0 });
  });

  test('it leaves nothing in secure storage once the server has answered', async () => {
    const services = await createResearchDiary();
    await withdrawFromResearch(services);

    await sendAllRequests(services);

    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('reinstall', () => {
  async function reinstallApp({ secureStorage }) {
    return { ...(await createDiary()), secureStorage };
  }

  test('an active ID that iOS kept is not reused', async () => {
    const previousServices = await createResearchDiary();
    const previousId = await readParticipantId(previousServices);
    const services = await reinstallApp(previousServices);

    await giveConsent(services);

    expect(await readParticipantId(services)).not.toBe(previousId);
  });

  test('an active ID that iOS kept is not withdrawn', async () => {
    const services = await reinstallApp(await createResearchDiary());
    await giveConsent(services);

    await sendAllRequests(services);

    expect(services.researchServer.requests).toEqual([]);
  });

  test('a pending withdrawal that iOS kept is sent', async () => {
    const previousServices = await createResearchDiary();
    const participantId = await readParticipantId(previousServices);
    await withdrawFromResearch(previousServices);
    const services = await reinstallApp(previousServices);

    await sendAllRequests(services);

    expect(services.researchServer.listWithdrawnIds()).toEqual([participantId]);
  });

  test('research mode without a stored ID sends nothing and needs consent', async () => {
    const services = await createResearchDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    services.secureStorage.items.clear();

    await sendAllRequests(services);

    expect(services.researchServer.requests).toEqual([]);
    expect((await readResearchStatus(services)).state).toBe('needsConsent');
  });
});

describe('restore', () => {
  test('uploads under the restored ID start only after the user confirms', async () => {
    const services = await createDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    await restoreBackup(services, BACKUP_ID);
    await sendAllRequests(services);
    expect(services.researchServer.requests).toEqual([]);

    await resumeUploads(services);
    await sendAllRequests(services);

    expect(services.researchServer.requests).toMatchObject([
      { body: { participantId: BACKUP_ID } },
    ]);
  });

  test.each([BACKUP_ID, null])('a backup with ID %s withdraws the current ID', async (backupId) => {
    const services = await createResearchDiary();
    const previousId = await readParticipantId(services);
    await restoreBackup(services, backupId);

    await sendAllRequests(services);

    expect(services.researchServer.listWithdrawnIds()).toEqual([previousId]);
    expect(await readParticipantId(services)).toBe(backupId);
  });

  test('a backup with the current ID withdraws nothing', async () => {
    const services = await createResearchDiary();
    await restoreBackup(services, await readParticipantId(services));

    await sendAllRequests(services);

    expect(services.researchServer.requests).toEqual([]);
    expect((await readResearchStatus(services)).state).toBe('paused');
  });

  test('the values of the backup replace newer ones on the server', async () => {
    const services = await createResearchDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    await sendAllRequests(services);
    const bytes = await createBackupBytes(services);
    await storeEntry(services, '2027-01-14', { pain: 9 });
    await sendAllRequests(services);

    await restoreBytes(services, bytes);
    await resumeUploads(services);
    await sendAllRequests(services);

    expect(services.researchServer.listRecords()).toMatchObject([{ values: { pain: 1 } }]);
  });

  test('a restore that does not commit keeps the current ID active', async () => {
    const services = await createResearchDiary();
    const previousId = await readParticipantId(services);
    await runWithFailingCommit(services, () => restoreBackup(services, BACKUP_ID));

    await sendAllRequests(services);

    expect(services.researchServer.requests).toEqual([]);
    expect(await readParticipantId(services)).toBe(previousId);
  });

  test('a backup does not undo a pending withdrawal of its ID', async () => {
    const services = await createResearchDiary();
    const participantId = await readParticipantId(services);
    await withdrawFromResearch(services);
    await restoreBackup(services, participantId);

    await sendAllRequests(services);

    expect(services.researchServer.listWithdrawnIds()).toEqual([participantId]);
    expect((await readResearchStatus(services)).state).toBe('off');
  });
});
