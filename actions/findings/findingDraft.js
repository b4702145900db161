import { MAX_PHOTO_COUNT } from '../../constants/findingLimits';
import { deleteFindingDraft, getFindingDraft, upsertFindingDraft } from '../../db/findingDrafts';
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

/** Adds the photos that Android delivered after it ended the process to the draft. */
export async function attachPendingPhotos(services) {
  const draft = await services.database.read(getFindingDraft);
  if (draft) await attachPhotos(services, draft, await services.photoPicker.getPendingPhotos());
}
