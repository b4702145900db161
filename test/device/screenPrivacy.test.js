import { screenPrivacy } from '../../device/screenPrivacy';

const mockWindow = { isProtected: false };

// Only the native half is replaced, because the library's JavaScript skips repeated calls.
jest.mock('expo-modules-core', () => {
  const actualModule = jest.requireActual('expo-modules-core');
  const createSetter = (isProtected) => async () => Object.assign(mockWindow, { isProtected });
  const nativeScreenCapture = {
    preventScreenCapture: createSetter(true),
    allowScreenCapture: createSetter(false),
    enableAppSwitcherProtection: createSetter(true),
    disableAppSwitcherProtection: createSetter(false),
  };
  return {
    ...actualModule,
    requireNativeModule: (name) =>
      name === 'ExpoScreenCapture' ? nativeScreenCapture : actualModule.requireNativeModule(name),
  };
});

test('enabling again protects a recreated window', async () => {
  await screenPrivacy.setEnabled(true);
  mockWindow.isProtected = false;

  await screenPrivacy.setEnabled(true);

  expect(mockWindow.isProtected).toBe(true);
});

test('disabling removes the protection', async () => {
  await screenPrivacy.setEnabled(true);

  await screenPrivacy.setEnabled(false);

  expect(mockWindow.isProtected).toBe(false);
});
