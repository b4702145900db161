import { attachPhotos, recoverFindingDraft } from '../../../actions/findings/findingDraft';
import { removeFinding, saveFinding } from '../../../actions/findings/saveFinding';
import { sweepPhotos } from '../../../actions/findings/sweepPhotos';
import { getFindingDraft } from '../../../db/findingDrafts';
import { getFinding } from '../../../db/findings';
import { createFinding } from '../../../lib/findings/createFinding';
import { createDiary } from '../../support/diary';
import { createLabValue } from '../../support/findings';
import { listDistinctOutcomes } from '../../support/writeFaults';

const OLD_FINDING = createFinding({
  id: 'finding-1',
  type: 'lab',
  title: 'old',
  startAt: '2027-01-12T08:30:00+01:00',
  labValues: [createLabValue({ value: 12 })],
  attachments: [
    { id: 'kept', fileName: 'kept.jpg' },
    { id: 'removed', fileName: 'removed.jpg' },
  ],
});

const OLD_STATE = { title: 'old', labResults: [12], photos: [1, 2] };
const NEW_STATE = { title: 'new', labResults: [3], photos: [1, 3, 4] };

async function createServices() {
  const services = await createDiary();
  await services.files.writeBytes('photos', 'kept.jpg', [1]);
  await services.files.writeBytes('photos', 'removed.jpg', [2]);
  await saveFinding(services, OLD_FINDING);
  return services;
}

/** Removes one photo, adds two, changes the title and the lab value, and saves. */
async function editFinding(services) {
  const form = { ...OLD_FINDING, title: 'new', attachments: OLD_FINDING.attachments.slice(0, 1) };
  const uris = [3, 4].map((byte) => services.files.writeTemporaryFile('jpg', [byte]));
  const attachments = [...form.attachments, ...(await attachPhotos(services, form, uris))];
  await saveFinding(services, { ...form, attachments, labValues: [createLabValue({ value: 3 })] });
}

async function readStateAfterLaunch(services) {
  const { database, files } = services;
  await recoverFindingDraft(services);
  await sweepPhotos(services);

  const finding = await database.read((connection) => getFinding(connection, OLD_FINDING.id));
  const draft = await database.read(getFindingDraft);
  const listNames = (record) => record?.attachments.map(({ fileName }) => fileName) ?? [];
  const readByte = async (fileName) => (await files.readBytes('photos', fileName))[0];
  const referencedNames = [...listNames(finding), ...listNames(draft)];
  const storedNames = await files.list('photos');
  return {
    finding: finding && {
      title: finding.title,
      labResults: finding.labValues.map(({ value }) => value),
      photos: await Promise.all(listNames(finding).map(readByte)),
    },
    missingFileCount: referencedNames.filter((name) => !storedNames.includes(name)).length,
    unreferencedFileCount: storedNames.filter((name) => !referencedNames.includes(name)).length,
  };
}

describe.each(['error', 'crash'])('with one %s at each write', (mode) => {
  test.each([
    ['saving a finding with photos', editFinding, NEW_STATE],
    ['deleting a finding with photos', (services) => removeFinding(services, 'finding-1'), null],
  ])('%s rejects with the old state or resolves with the new one', async (_, run, newState) => {
    const scenario = { mode, createServices, runOperation: run, readState: readStateAfterLaunch };

    const outcomes = await listDistinctOutcomes(scenario);

    const counts = { missingFileCount: 0, unreferencedFileCount: 0 };
    expect(outcomes).toEqual([
      { isRejected: true, state: { finding: OLD_STATE, ...counts } },
      { isRejected: false, state: { finding: newState, ...counts } },
    ]);
  });
});
