import { AxiosError } from 'axios';
import { createResearchApi } from '../../api/createResearchApi';
import { createErrorResponse, createResearchRoutes } from './researchRoutes';

/**
 * What happens to one request:
 * - loseRequest: it never reaches the routes.
 * - loseResponse: it takes effect, but the client gets no response.
 * - delayRequest: the client times out, and it takes effect in deliverDelayedRequests.
 * - delayResponse: it takes effect, and the response waits for `waitForRelease`.
 * - refuse: it is answered with `status`, and with Retry-After if retryAfterSeconds is set.
 * @typedef {{type: 'loseRequest' | 'loseResponse' | 'delayRequest'}
 *   | {type: 'delayResponse', waitForRelease: () => Promise<unknown>}
 *   | {type: 'refuse', status: number, retryAfterSeconds?: number}} Fault
 */

/** The research server in memory. `api` is the app's real client with this as its transport. */
export function createResearchServer({ tutorials = [] } = {}) {
  const routes = createResearchRoutes(tutorials);
  const requests = [];
  const pendingFaults = [];
  const delayedRequests = [];
  let isOffline = false;

  /** Returns null if the client gets no response. */
  async function transmitRequest(request, fault) {
    switch (fault?.type) {
      case 'loseRequest':
        return null;
      case 'loseResponse':
        routes.handleRequest(request);
        return null;
      case 'delayRequest':
        delayedRequests.push(request);
        return null;
      case 'delayResponse': {
        const response = routes.handleRequest(request);
        await fault.waitForRelease();
        return response;
      }
      case 'refuse':
        return createErrorResponse(
          fault.status,
          fault.retryAfterSeconds ? { 'retry-after': String(fault.retryAfterSeconds) } : {},
        );
      default:
        return routes.handleRequest(request);
    }
  }

  /** @type {import('axios').AxiosAdapter} */
  async function adapter(config) {
    const request = {
      method: config.method,
      path: config.url,
      query: config.params,
      authorization: config.headers.get('Authorization'),
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const response = isOffline ? null : await transmitRequest(request, pendingFaults.shift());
    if (!response) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!config.validateStatus(response.status)) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return { ...response, config };
  }

  return {
    ...routes,
    api: createResearchApi({ baseUrl: 'https://research.invalid', adapter }),

    /** Every request that the client started, whether it arrived or not. */
    requests,

    /** Applies each fault to one of the next requests. @param {...Fault} faults */
    addFaults: (...faults) => pendingFaults.push(...faults),

    clearFaults: () => pendingFaults.splice(0),

    /** Delivers newest first, the order that is most likely to overwrite newer data. */
    deliverDelayedRequests: () => delayedRequests.splice(0).reverse().forEach(routes.handleRequest),

    setOffline(value) {
      isOffline = value;
    },
  };
}
