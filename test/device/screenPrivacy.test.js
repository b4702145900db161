import { screenPrivacy } from '../../device/screenPrivacy';

const mockWindow = { isProtected: false };

// As in the library, a repeated preventScreenCaptureAsync call does not reach the window.
jest.mock('expo-screen-capture', () => {
  let wasPrevented = false;
  return {
    async preventScreenCaptureAsync() {
      if (!wasPrevented) mockWindow.isProtected = true;
      wasPrevented = true;
    },
    async allowScreenCaptureAsync() {
      mockWindow.isProtected = false;
      wasPrevented = false;
    },
    enableAppSwitcherProtectionAsync: async () => (mockWindow.isProtected = true),
    disableAppSwitcherProtectionAsync: async () => (mockWindow.isProtected = false),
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
