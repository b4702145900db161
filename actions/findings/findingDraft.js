import { MAX_PHOTO_COUNT } from '../../constants/findingLimits';
import { deleteFindingDraft, getFindingDraft, upsertFindingDraft } from '../../db/findingDrafts';
import { getFinding } from '../../db/findings';
import { sweepPhotos } from './sweepPhotos';

export function saveFindingDraft({ database }, form) {
  return database.write((connection) => upsertFindingDraft(connection, form));
}

/** Deletes the draft and the photo files that the editor left unreferenced. */
export async function discardFindingDraft(services) {
  await services.database.write(deleteFindingDraft);
  await sweepPhotos(services);
}

/**
 * Moves picked photos into the photo directory and adds them to the draft of form. URIs beyond
 * MAX_PHOTO_COUNT are left out: some Android pickers ignore the selection limit.
 * @returns {Promise<{id: string, fileName: string}[]>} The new attachments.
 */
export async function attachPhotos(services, form, uris) {
  const attachments = uris.slice(0, MAX_PHOTO_COUNT - form.attachments.length).map(() => {
    const id = services.createId();
    return { id, fileName: `${id}.jpg` };
  });
  if (attachments.length === 0) return [];

  await saveFindingDraft(services, { ...form, attachments: [...form.attachments, ...attachments] });
  for (const [index, { fileName }] of attachments.entries()) {
    await services.files.importFile(uris[index], 'photos', fileName);
  }
  return attachments;
}

/** A saved photo stays even without its file, as it does in an editor that was not interrupted. */
async function omitUnimportedPhotos({ database, files }, form) {
  const savedFinding = await database.read((connection) => getFinding(connection, form.id));
  const savedNames = savedFinding?.attachments.map(({ fileName }) => fileName) ?? [];
  const keptNames = new Set([...savedNames, ...(await files.list('photos'))]);
  const attachments = form.attachments.filter(({ fileName }) => keptNames.has(fileName));
  return { ...form, attachments };
}

/**
 * Updates the draft that an ended process left: removes the photos whose import did not finish,
 * and adds those that Android delivered afterwards.
 */
export async function recoverFindingDraft(services) {
  const draft = await services.database.read(getFindingDraft);
  if (!draft) return;
  const form = await omitUnimportedPhotos(services, draft);
  if (form.attachments.length < draft.attachments.length) await saveFindingDraft(services, form);
  await attachPhotos(services, form, await services.photoPicker.getPendingPhotos());
}
