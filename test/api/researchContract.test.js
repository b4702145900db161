import { createResearchApi } from '../../api/createResearchApi';
import { MAX_BATCH_RECORD_COUNT, MAX_DAY_OFFSET, CODE_PATTERN } from '../../constants/research';
import { getResponseSchema } from '../../dev/fakes/openApiSchemas';
import { createResearchServer } from '../../dev/fakes/researchServer';
import openApiDocument from '../../server/openapi.json';

const PARTICIPANT_ID = '6f1c2a9e-3b4d-4e5f-8a7b-0c1d2e3f4a5b';
const RECORD = { key: 'entry', dayOffset: 0, values: { pain: 3 } };
const BATCH = {
  participantId: PARTICIPANT_ID,
  consentVersion: '2027-01',
  birthYearRange: null,
  sequenceNumber: 5,
  records: [RECORD],
};
const VIDEO = {
  id: 't1',
  title: 'First entry',
  durationSec: 90,
  url: 'https://research.invalid/media/t1.mp4',
  thumbnailUrl: 'https://research.invalid/media/t1.jpg',
};

const createBatchRequest = (changes, authorization = `Bearer ${PARTICIPANT_ID}`) => ({
  method: 'post',
  path: '/research/batches',
  authorization,
  body: { ...BATCH, ...changes },
});
const createWithdrawalRequest = (participantId = PARTICIPANT_ID) => ({
  method: 'post',
  path: '/research/withdraw',
  body: { participantId },
});
const createTutorialRequest = (language) => ({
  method: 'get',
  path: '/tutorials',
  query: { language },
});

describe('the stand-in answers as openapi.json documents', () => {
  const largeRecord = { ...RECORD, values: { custom_1: Array(200).fill('option_1000') } };

  test.each([
    ['a batch', 200, [createBatchRequest()]],
    ['an outdated batch', 200, [createBatchRequest(), createBatchRequest({ sequenceNumber: 4 })]],
    ['an unknown field', 400, [createBatchRequest({ note: 'text' })]],
    ['typed text', 400, [createBatchRequest({ records: [{ ...RECORD, values: { a: 'A b' } }] })]],
    ['a missing bearer', 401, [createBatchRequest({}, null)]],
    ['a different bearer', 401, [createBatchRequest({}, 'Bearer other')]],
    ['a batch after withdrawal', 410, [createWithdrawalRequest(), createBatchRequest()]],
    ['201 records', 413, [createBatchRequest({ records: Array(201).fill(RECORD) })]],
    ['over 256 KiB', 413, [createBatchRequest({ records: Array(100).fill(largeRecord) })]],
    ['a repeated withdrawal', 200, [createWithdrawalRequest(), createWithdrawalRequest()]],
    ['a malformed withdrawal', 400, [createWithdrawalRequest('1')]],
    ['the tutorial list', 200, [createTutorialRequest('en')]],
    ['an unknown language', 400, [createTutorialRequest('xx')]],
  ])('%s gets %i', (_, expectedStatus, requests) => {
    const server = createResearchServer({ tutorials: [{ ...VIDEO, language: 'en' }] });
    const { method, path } = requests.at(-1);

    const { status, data } = requests.map(server.handleRequest).at(-1);

    expect(status).toBe(expectedStatus);
    expect(getResponseSchema(method, path, status).parse(data)).toEqual(data);
  });
});

test("the app's limits are those of openapi.json", () => {
  const { Batch, Code, ResearchRecord } = openApiDocument.components.schemas;

  expect([MAX_BATCH_RECORD_COUNT, MAX_DAY_OFFSET, CODE_PATTERN.source]).toEqual([
    Batch.properties.records.maxItems,
    ResearchRecord.properties.dayOffset.maximum,
    Code.pattern,
  ]);
});

describe('the client', () => {
  test('lists the tutorials of one language without a participant ID', async () => {
    const tutorials = ['en', 'de'].map((language) => ({ ...VIDEO, id: language, language }));
    const server = createResearchServer({ tutorials });

    expect(await server.api.listTutorials('de')).toEqual([{ ...VIDEO, id: 'de' }]);
    expect(server.requests[0].authorization).toBeUndefined();
  });

  test('reports the status and Retry-After, but not the participant ID', async () => {
    const server = createResearchServer();
    server.addFaults({ type: 'refuse', status: 503, retryAfterSeconds: 30 });

    const error = await server.api.sendBatch(BATCH).catch((reason) => reason);

    expect({ ...error }).toEqual({ name: 'ResearchApiError', status: 503, retryAfterSeconds: 30 });
  });

  test('does not take a foreign 200 page for an acknowledgement', async () => {
    const adapter = async () => ({ status: 200, headers: {}, data: '<html>Log in</html>' });
    const api = createResearchApi({ baseUrl: 'https://research.invalid', adapter });

    await expect(api.withdraw(PARTICIPANT_ID)).rejects.toThrow('unexpected body');
  });

  test('sets a timeout of 30 seconds', async () => {
    const adapter = jest.fn(async () => ({ status: 200, headers: {}, data: [] }));

    await createResearchApi({ baseUrl: 'https://research.invalid', adapter }).listTutorials('en');

    expect(adapter.mock.calls[0][0].timeout).toBe(30_000);
  });
});
