import { retryUploads } from '../../../actions/research/retryUploads';
import { startUploader } from '../../../actions/research/startUploader';
import { withdrawFromResearch } from '../../../actions/research/withdrawFromResearch';
import { storeEntry } from '../../support/entries';
import { createResearchDiary, holdNextResponse, readResearchStatus } from '../../support/research';

let services;
let server;
let stopUploader;
let onError;

// The database and the server double resolve in microtasks, so one task completes a run.
const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);

async function restartUploader() {
  stopUploader?.();
  stopUploader = startUploader(services, onError);
  await waitUntilIdle();
}

async function advanceMinutes(minuteCount) {
  services.clock.advanceMinutes(minuteCount);
  jest.advanceTimersByTime(minuteCount * 60_000);
  await waitUntilIdle();
}

async function saveEntryAndWait(date = '2027-01-14') {
  await storeEntry(services, date, { pain: 1 });
  await waitUntilIdle();
}

async function setConnected(isConnected) {
  services.connectivity.setConnected(isConnected);
  await waitUntilIdle();
}

/** Returns the minutes, within the next minuteCount, at which a request started. */
async function listRequestMinutes(minuteCount) {
  const minutes = [];
  for (let minute = 1; minute <= minuteCount; minute += 1) {
    const previousCount = server.requests.length;
    await advanceMinutes(1);
    if (server.requests.length > previousCount) minutes.push(minute);
  }
  return minutes;
}

beforeEach(async () => {
  jest.useFakeTimers();
  onError = jest.fn();
  services = await createResearchDiary();
  server = services.researchServer;
  await restartUploader();
});

afterEach(() => {
  stopUploader();
  jest.useRealTimers();
});

describe('batches', () => {
  test('a saved entry is sent at once', async () => {
    await saveEntryAndWait();

    expect(server.listRecords()).toHaveLength(1);
  });

  test('retries follow after 1 minute, 10 minutes and 1 hour, then wait for a start', async () => {
    server.setOffline(true);
    await saveEntryAndWait();

    expect(await listRequestMinutes(200)).toEqual([1, 11, 71]);
    expect(await readResearchStatus(services)).toMatchObject({ queuedCount: 1, failedCount: 0 });
  });

  test('the fifth failure, at the next start, marks the batch failed', async () => {
    server.setOffline(true);
    await saveEntryAndWait();
    await listRequestMinutes(71);

    await restartUploader();
    await restartUploader();

    expect(server.requests.map(({ body }) => body.sequenceNumber)).toEqual([1, 2, 3, 4, 5]);
    expect(await readResearchStatus(services)).toMatchObject({
      failedCount: 1,
      lastError: 'no_response',
    });
  });

  test('a 4xx fails the batch at once', async () => {
    server.addFaults({ type: 'refuse', status: 400 });
    await saveEntryAndWait();

    expect(await listRequestMinutes(5)).toEqual([]);
    expect(await readResearchStatus(services)).toMatchObject({
      failedCount: 1,
      lastError: 'HTTP 400',
    });
  });

  test('a failed batch does not hold back a later entry', async () => {
    server.addFaults({ type: 'refuse', status: 400 });
    await saveEntryAndWait('2027-01-13');

    await saveEntryAndWait('2027-01-14');

    expect(await readResearchStatus(services)).toMatchObject({ sentCount: 1, failedCount: 1 });
  });

  test('Retry sends a failed batch', async () => {
    server.addFaults({ type: 'refuse', status: 400 });
    await saveEntryAndWait();

    await retryUploads(services);
    await waitUntilIdle();

    expect(await readResearchStatus(services)).toMatchObject({ sentCount: 1, failedCount: 0 });
  });

  test('Retry-After extends the delay of a 503', async () => {
    server.addFaults({ type: 'refuse', status: 503, retryAfterSeconds: 300 });
    await saveEntryAndWait();

    expect(await listRequestMinutes(10)).toEqual([5]);
  });

  test('an entry saved during a delay joins the waiting batch', async () => {
    server.addFaults({ type: 'loseRequest' });
    await saveEntryAndWait('2027-01-13');
    await saveEntryAndWait('2027-01-14');

    await advanceMinutes(1);

    expect(server.requests.map(({ body }) => body.records.length)).toEqual([1, 2]);
  });

  test('no attempt starts while the phone is offline', async () => {
    await setConnected(false);
    await saveEntryAndWait();
    await advanceMinutes(120);

    expect(server.requests).toEqual([]);
  });

  test('reconnecting sends without waiting for the delay', async () => {
    server.addFaults({ type: 'loseRequest' });
    await saveEntryAndWait();

    await setConnected(false);
    await setConnected(true);

    expect(server.listRecords()).toHaveLength(1);
  });

  test('the foreground sends a batch that became due while timers were suspended', async () => {
    server.addFaults({ type: 'loseRequest' });
    await saveEntryAndWait();
    services.clock.advanceMinutes(5);

    services.lifecycle.setState('active');
    await waitUntilIdle();

    expect(server.listRecords()).toHaveLength(1);
  });

  test('no second request starts while one is in flight', async () => {
    const { requestStarted, release } = holdNextResponse(services);
    await storeEntry(services, '2027-01-13', { pain: 1 });
    await requestStarted;

    await storeEntry(services, '2027-01-14', { pain: 1 });
    services.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.requests).toHaveLength(1);
    release();
    await waitUntilIdle();
    expect(server.listRecords()).toHaveLength(2);
  });

  test('a storage error is reported, and the next event sends the batch', async () => {
    await setConnected(false);
    await saveEntryAndWait();
    services.databaseFaults.shouldFailWrites = true;
    await setConnected(true);
    services.databaseFaults.shouldFailWrites = false;

    await setConnected(true);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(server.listRecords()).toHaveLength(1);
  });
});

describe('withdrawals', () => {
  test('a refused withdrawal is retried on the schedule of a batch', async () => {
    server.addFaults({ type: 'refuse', status: 400 }, { type: 'loseResponse' });
    await withdrawFromResearch(services);
    await waitUntilIdle();

    expect(await listRequestMinutes(80)).toEqual([1, 11]);
    expect((await readResearchStatus(services)).isWithdrawalPending).toBe(false);
  });

  test('a withdrawal is still sent after more than five failures', async () => {
    server.setOffline(true);
    await withdrawFromResearch(services);
    for (let index = 0; index < 6; index += 1) await restartUploader();

    server.setOffline(false);
    await restartUploader();

    expect(server.listWithdrawnIds()).toHaveLength(1);
  });

  test('no withdrawal is attempted while the phone is offline', async () => {
    await setConnected(false);

    await withdrawFromResearch(services);
    await waitUntilIdle();

    expect(server.requests).toEqual([]);
  });

  test('the foreground retries a withdrawal without waiting for the delay', async () => {
    server.addFaults({ type: 'loseRequest' });
    await withdrawFromResearch(services);
    await waitUntilIdle();

    services.lifecycle.setState('active');
    await waitUntilIdle();

    expect(server.listWithdrawnIds()).toHaveLength(1);
  });

  test('saving during the delay of a withdrawal sends no request', async () => {
    server.setOffline(true);
    await withdrawFromResearch(services);
    await waitUntilIdle();

    await saveEntryAndWait();

    expect(server.requests).toHaveLength(1);
  });
});

test('a stopped uploader sends nothing', async () => {
  stopUploader();

  await saveEntryAndWait();

  expect(server.requests).toEqual([]);
});
