import { getRequestSchema } from './openApiSchemas';

const MAX_BODY_BYTES = 256 * 1024;

const ERROR_CODES = {
  400: 'invalid_request',
  401: 'unauthorized',
  404: 'not_found',
  410: 'withdrawn',
  413: 'payload_too_large',
  500: 'internal_error',
  503: 'database_unavailable',
};

export function createErrorResponse(status, headers = {}) {
  const code = ERROR_CODES[status];
  return { status, headers, data: { error: { code, message: `The stand-in answered ${code}` } } };
}

function createResponse(data) {
  return { status: 200, headers: {}, data };
}

/** The server's three routes on in-memory state. tutorials are TutorialVideos with a language. */
export function createResearchRoutes(tutorials) {
  const participants = new Map();
  const withdrawnIds = new Set();

  function storeBatch({ body, authorization }) {
    if (!authorization) return createErrorResponse(401);
    if (JSON.stringify(body).length > MAX_BODY_BYTES) return createErrorResponse(413);
    if (body.records?.length > 200) return createErrorResponse(413);
    if (!getRequestSchema('/research/batches').safeParse(body).success) {
      return createErrorResponse(400);
    }
    if (authorization !== `Bearer ${body.participantId}`) return createErrorResponse(401);
    if (withdrawnIds.has(body.participantId)) return createErrorResponse(410);

    const participant = participants.get(body.participantId) ?? { records: new Map() };
    if (body.sequenceNumber < participant.lastSequenceNumber) {
      return createResponse({ accepted: 0, lastSequenceNumber: participant.lastSequenceNumber });
    }
    participant.lastSequenceNumber = body.sequenceNumber ?? participant.lastSequenceNumber;
    for (const record of body.records) {
      const identity = record.recordId ?? `${record.key}:${record.dayOffset}`;
      if (record.values === null) participant.records.delete(identity);
      else participant.records.set(identity, record);
    }
    participants.set(body.participantId, participant);
    return createResponse({ accepted: body.records.length });
  }

  function withdrawParticipant({ body }) {
    if (!getRequestSchema('/research/withdraw').safeParse(body).success) {
      return createErrorResponse(400);
    }
    participants.delete(body.participantId);
    withdrawnIds.add(body.participantId);
    return createResponse({ withdrawn: true });
  }

  function listTutorials({ query }) {
    const requestedLanguage = query?.language ?? 'en';
    if (!['en', 'de'].includes(requestedLanguage)) return createErrorResponse(400);
    return createResponse(
      tutorials.flatMap(({ language, ...video }) => (language === requestedLanguage ? video : [])),
    );
  }

  const handlers = {
    'post /research/batches': storeBatch,
    'post /research/withdraw': withdrawParticipant,
    'get /tutorials': listTutorials,
  };

  return {
    handleRequest: (request) =>
      handlers[`${request.method} ${request.path}`]?.(request) ?? createErrorResponse(404),

    /** Lists the stored records of all participants, by dayOffset. */
    listRecords: () =>
      [...participants.values()]
        .flatMap(({ records }) => [...records.values()])
        .sort((first, second) => first.dayOffset - second.dayOffset),

    listWithdrawnIds: () => [...withdrawnIds],
  };
}
