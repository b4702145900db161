import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { deleteAllData } from '../../../actions/cleanup/deleteAllData';
import { finishCleanup } from '../../../actions/cleanup/finishCleanup';
import { sweepPhotos } from '../../../actions/findings/sweepPhotos';
import { loadParticipation } from '../../../actions/research/credentials';
import { getSettings } from '../../../db/settings';
import {
  countUnreferencedPhotos,
  createBackupBytes,
  createFilledDiary,
  readPhotos,
  restoreBytes,
} from '../../support/backups';
import { giveConsent } from '../../support/research';
import { closeAllDatabases } from '../../support/sqlite';
import { listDistinctOutcomes } from '../../support/writeFaults';

const CLEAN_STATE = { unreferencedPhotoCount: 0, temporaryFiles: [], isCleanupPending: false };
const OLD_STATE = {
  ...CLEAN_STATE,
  texts: ['old', 'old'],
  photos: [[1], [2]],
  research: { activeId: 'old-participant', withdrawnIds: [] },
};
const RESTORED_STATE = {
  ...CLEAN_STATE,
  texts: ['new', 'new'],
  photos: [[3, 4]],
  research: { activeId: 'new-participant', withdrawnIds: ['old-participant'] },
};
const DELETED_STATE = {
  ...CLEAN_STATE,
  texts: [],
  photos: [],
  research: { activeId: null, withdrawnIds: ['old-participant'] },
};

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'okapi-faults-'));
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  closeAllDatabases();
  fs.rmSync(rootDirectory, { recursive: true });
});

async function createParticipantDiary(note, photos) {
  const databaseDirectory = fs.mkdtempSync(path.join(rootDirectory, 'diary-'));
  const services = await createFilledDiary({ note, photos, databaseDirectory });
  await giveConsent({ ...services, createId: () => `${note}-participant` });
  return { ...services, databaseDirectory };
}

async function readStateAfterLaunch(services) {
  await finishCleanup(services);
  await sweepPhotos(services);

  const { database, files, databaseDirectory } = services;
  const rows = await database.read((connection) =>
    connection.getAllAsync('SELECT note AS text FROM entries UNION ALL SELECT title FROM findings'),
  );
  const { credentials } = await database.read((connection) =>
    loadParticipation(services, connection),
  );
  return {
    texts: rows.map((row) => row.text),
    photos: await readPhotos(services),
    research: {
      activeId: credentials.participantId,
      withdrawnIds: credentials.pendingWithdrawalIds,
    },
    unreferencedPhotoCount: await countUnreferencedPhotos(services),
    temporaryFiles: [
      ...fs.readdirSync(databaseDirectory).filter((name) => !name.startsWith('okapi.db')),
      ...[...files.contents.keys()].filter((uri) => uri.startsWith('file:///cache/')),
    ],
    isCleanupPending: (await database.read(getSettings)).isCleanupPending,
  };
}

function listOutcomes(mode, runOperation) {
  return listDistinctOutcomes({
    mode,
    createServices: () => createParticipantDiary('old', [[1], [2]]),
    runOperation,
    readState: readStateAfterLaunch,
  });
}

describe.each(['error', 'crash'])('with one %s at each write', (mode) => {
  test('a restore rejects with the old state or resolves with the new one', async () => {
    const bytes = await createBackupBytes(await createParticipantDiary('new', [[3, 4]]));

    const outcomes = await listOutcomes(mode, (services) => restoreBytes(services, bytes));

    expect(outcomes).toEqual([
      { isRejected: true, state: OLD_STATE },
      { isRejected: false, state: RESTORED_STATE },
    ]);
  });

  test('deleting all data rejects with the old state or resolves with the new one', async () => {
    const outcomes = await listOutcomes(mode, deleteAllData);

    expect(outcomes).toEqual([
      { isRejected: true, state: OLD_STATE },
      { isRejected: false, state: DELETED_STATE },
    ]);
  });
});
