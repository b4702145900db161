const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * Without configuredUrl, returns the server on the computer that runs Metro. app.config.js
 * refuses a release build that has no HTTPS configuredUrl.
 * @param {{configuredUrl?: string, hostUri?: string}} sources hostUri is Metro's host:port.
 */
export function getApiUrl({ configuredUrl, hostUri }) {
  if (configuredUrl) return configuredUrl;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL is unset, and hostUri is undefined');
  return `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_SERVER_PORT}`;
}
