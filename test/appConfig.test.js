import getAppConfig from '../app.config';

function setEnvironment(variables) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
}

test.each([undefined, 'http://okapi.invalid'])(
  'a release with the API URL %s is refused',
  (url) => {
    setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url });

    expect(getAppConfig).toThrow(`must be an https:// URL in a release, received ${url}`);
  },
);

test("a release with an HTTPS URL has Android's cloud backup off", () => {
  setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://okapi.invalid' });

  expect(getAppConfig().android.allowBackup).toBe(false);
});
