export const PARTICIPANT_ID = '3f2b8c1e-7a4d-4e9b-8c35-1d6f0a9e2b47';
export const OTHER_PARTICIPANT_ID = 'b81d44a0-52c7-4f13-9e68-7c0a3d5e91f2';
export const RECORD_ID = '9c5e1f60-3b7a-4d28-a1c4-6e8f2d0b7a35';

export function buildEntry(dayOffset, values = { pain: 6 }) {
  return { key: 'entry', dayOffset, values };
}

export function buildEntries(count, firstDayOffset = 0) {
  return Array.from({ length: count }, (_, index) => buildEntry(firstDayOffset + index));
}

export function buildBatch(fields = {}) {
  return {
    participantId: PARTICIPANT_ID,
    consentVersion: '2027-01',
    birthYearRange: '1980-1989',
    records: [buildEntry(0)],
    ...fields,
  };
}

export function createClient(url) {
  async function request(path, options) {
    const response = await fetch(url + path, options);
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  function post(path, body, headers = {}) {
    return request(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
      duplex: 'half',
    });
  }

  function uploadRawBody(body, headers = {}) {
    return post('/research/batches', body, {
      Authorization: `Bearer ${PARTICIPANT_ID}`,
      ...headers,
    });
  }

  function upload(fields, headers = {}) {
    const batch = buildBatch(fields);
    return uploadRawBody(JSON.stringify(batch), {
      Authorization: `Bearer ${batch.participantId}`,
      ...headers,
    });
  }

  function withdraw(participantId = PARTICIPANT_ID) {
    return post('/research/withdraw', JSON.stringify({ participantId }));
  }

  return { url, request, post, upload, uploadRawBody, withdraw };
}
