import { getPayloadContext, getProfileSource, listDatedSources } from '../../db/research/sources';
import { buildRecord } from '../../lib/research/buildRecord';
import { formatParticipantNumber } from '../../lib/research/credentials';

// Both queries use the uploader's buildRecord, so the screen shows the real payload.

/** Returns what is sent about the participant, or null in documentation mode. */
export async function getSharedProfile(connection) {
  const context = await getPayloadContext(connection);
  if (!context) return null;
  const source = await getProfileSource(connection);
  return {
    participantNumber: formatParticipantNumber(context.participantHash),
    consentVersion: context.consentVersion,
    birthYearRange: context.birthYearRange,
    record: source && !source.isDeleted ? buildRecord(source, context) : null,
    modules: context.modules,
  };
}

/** Lists a page of shared records, newest first. */
export async function listSharedRecords(connection, page) {
  const context = await getPayloadContext(connection);
  const sources = await listDatedSources(connection, page);
  return sources.map((source) => ({
    sourceId: source.sourceId,
    date: source.date,
    isSent: source.isSent,
    record: buildRecord(source, context),
  }));
}
