import axios from 'axios';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {ReturnType<typeof createResearchApi>} ResearchApi */

// Neither axios nor Android's HTTP client has a default timeout.
const TIMEOUT_MILLISECONDS = 30_000;

/** status is null if no response arrived. The request is left out: it holds the participant ID. */
class ResearchApiError extends Error {
  constructor(message, response) {
    super(message);
    this.name = 'ResearchApiError';
    this.status = response?.status ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || 0;
  }
}

/**
 * Every method rejects with a ResearchApiError.
 * @param {{baseUrl: string, adapter?: import('axios').AxiosAdapter}} options
 */
export function createResearchApi({ baseUrl, adapter }) {
  const client = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MILLISECONDS, adapter });

  async function sendRequest(config, isExpectedBody) {
    const response = await client.request(config).catch((error) => {
      throw new ResearchApiError(`${config.url} failed: ${error.message}`, error.response);
    });
    // A proxy or captive portal can answer 200 with its own page, which is no acknowledgement.
    if (!isExpectedBody(response.data)) {
      throw new ResearchApiError(`${config.url} returned an unexpected body`, response);
    }
    return response.data;
  }

  return {
    /** @type {(batch: Schemas['Batch']) => Promise<Schemas['BatchResult']>} */
    sendBatch: (batch) =>
      sendRequest(
        {
          method: 'post',
          url: '/research/batches',
          headers: { Authorization: `Bearer ${batch.participantId}` },
          data: batch,
        },
        (body) => Number.isInteger(body?.accepted),
      ),

    /** @type {(participantId: string) => Promise<Schemas['WithdrawalResult']>} */
    withdraw: (participantId) =>
      sendRequest(
        { method: 'post', url: '/research/withdraw', data: { participantId } },
        (body) => body?.withdrawn === true,
      ),

    /** @type {(language: 'en' | 'de') => Promise<Schemas['TutorialVideo'][]>} */
    listTutorials: (language) =>
      sendRequest({ method: 'get', url: '/tutorials', params: { language } }, Array.isArray),
  };
}
