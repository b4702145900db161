import { PHOTO_CHUNK_BYTES } from '../../constants/backup';
import { getDiarySummary } from '../../db/backup';
import { listAttachmentFileNames } from '../../db/findingChildren';
import { MIGRATIONS } from '../../db/migrations';
import { readAllRows } from '../../db/tableRows';
import { RECORD_TYPES } from '../../lib/backup/framing';
import { encodeJson, encodeRowPage } from '../../lib/backup/payloads';
import { getCurrentTimestamp } from '../../lib/timestamps';
import { getParticipantId } from '../research/backupIdentity';
import { createRecordWriter } from './recordWriter';
import { withHandle } from './withHandle';

// One database task, so that the manifest and all tables show the same moment.
function writeDatabase(services, writeRecord, onProgress) {
  return services.database.read(async (connection) => {
    const storedNames = new Set(await services.files.list('photos'));
    const attachmentNames = await listAttachmentFileNames(connection);
    const photoNames = attachmentNames.filter((name) => storedNames.has(name));
    const manifest = {
      createdAt: getCurrentTimestamp(services.clock),
      appVersion: services.appInfo.version,
      participantId: await getParticipantId(services, connection),
      summary: { ...(await getDiarySummary(connection)), photoCount: photoNames.length },
    };
    await writeRecord(RECORD_TYPES.manifest, encodeJson(manifest));

    await readAllRows(connection, async (page, fraction) => {
      for (const payload of encodeRowPage(page)) await writeRecord(RECORD_TYPES.rows, payload);
      onProgress?.({ step: 'rows', fraction });
    });
    return { manifest, photoNames, missingPhotoCount: attachmentNames.length - photoNames.length };
  });
}

async function writePhoto({ files }, writeRecord, fileName) {
  await withHandle(await files.openReader(files.getUri('photos', fileName)), async (reader) => {
    await writeRecord(RECORD_TYPES.photo, encodeJson({ fileName, byteCount: reader.size }));
    for (let offset = 0; offset < reader.size; offset += PHOTO_CHUNK_BYTES) {
      const chunk = await reader.read(Math.min(PHOTO_CHUNK_BYTES, reader.size - offset));
      await writeRecord(RECORD_TYPES.photoChunk, chunk);
    }
  });
}

/**
 * Streams the whole diary into the empty file at uri, holding one record in memory at a time.
 * @param {object} options
 * @param {string | null} options.password
 * @param {import('./deriveBackupKey').ProgressListener} [options.onProgress]
 */
export async function writeBackup(services, uri, { password, onProgress }) {
  return withHandle(await services.files.openWriter(uri), async (writer) => {
    const { key, writeRecord } = await createRecordWriter(services, writer, {
      password,
      schemaVersion: MIGRATIONS.length,
      onProgress,
    });
    const { photoNames, ...result } = await writeDatabase(services, writeRecord, onProgress);
    for (const [index, fileName] of photoNames.entries()) {
      await writePhoto(services, writeRecord, fileName);
      onProgress?.({ step: 'photos', fraction: (index + 1) / photoNames.length });
    }
    await writeRecord(RECORD_TYPES.end, encodeJson({}));
    return { key, ...result };
  });
}
