import { aesDecryptAsync } from 'expo-crypto';
import { authenticateAsync } from 'expo-local-authentication';
import { getCalendars } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { Alert, Platform } from 'react-native';

import { authenticator } from '../../device/authenticator';
import { cipher } from '../../device/cipher';
import { dialogs } from '../../device/dialogs';
import { getApiUrl } from '../../device/getApiUrl';
import { locale } from '../../device/localization';
import { printer } from '../../device/printer';
import { createTestServices } from '../support/createTestServices';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: jest.fn() },
  aesDecryptAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  Weekday: { MONDAY: 2 },
  getLocales: () => [{ languageCode: 'de', regionCode: 'AT' }],
  getCalendars: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'a.pdf' })) }));

test('decrypt drops the zeros that some Android devices append', async () => {
  aesDecryptAsync.mockResolvedValueOnce(Uint8Array.of(7, 0, 0, 0, 0, 0));
  const sealedTwoBytes = new Uint8Array(12 + 2 + 16);

  expect(await cipher.decrypt(new Uint8Array(32), sealedTwoBytes)).toEqual(Uint8Array.of(7, 0));
});

test("deriveKey returns the same key as Node's scrypt", async () => {
  const parameters = ['Übel 1', Uint8Array.of(1, 2, 3), { N: 16, r: 8, p: 1 }];

  expect(await cipher.deriveKey(...parameters)).toEqual(
    await createTestServices().cipher.deriveKey(...parameters),
  );
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('the authentication result %j is reported as %s', async (result, expected) => {
  authenticateAsync.mockResolvedValueOnce(result);

  expect(await authenticator.authenticate({ message: 'Unlock' })).toBe(expected);
});

test.each([
  [1, 7],
  [2, 1],
  [7, 6],
  [null, 1],
])('the system firstWeekday %s is the ISO weekday %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValueOnce([{ firstWeekday }]);

  expect(locale.getLocale().firstWeekday).toBe(expected);
});

test('the printer applies the margins in the one way that its platform reads', async () => {
  await printer.printToFile({ html: '<head></head>', paperSize: 'a4', marginPoints: 36 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    textZoom: 100,
    ...Platform.select({
      ios: { html: '<head></head>', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { html: '<head><style>@page { margin: 36pt }</style></head>' },
    }),
  });
});

describe('dialogs.choose', () => {
  function openDialog() {
    const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const choice = dialogs.choose({
      title: 'Delete?',
      buttons: [
        { id: 'delete', label: 'Delete', style: 'destructive' },
        { id: 'cancel', label: 'Cancel', style: 'cancel' },
      ],
    });
    const [, , buttons, options] = alertSpy.mock.lastCall;
    return { choice, buttons, options };
  }

  test("keeps the cancel button out of Android's confirming position", async () => {
    const { choice, buttons } = openDialog();

    buttons.at(-1).onPress();

    expect(await choice).toBe('delete');
  });

  test('resolves with null when dismissed', async () => {
    const { choice, options } = openDialog();

    options.onDismiss();

    expect(await choice).toBeNull();
  });
});

describe('getApiUrl', () => {
  test("uses port 3000 on Metro's host", () => {
    expect(getApiUrl({ hostUri: 'laptop.invalid:8081' })).toBe('http://laptop.invalid:3000');
  });

  test('prefers the configured URL', () => {
    const sources = { configuredUrl: 'https://okapi.invalid', hostUri: 'laptop.invalid:8081' };

    expect(getApiUrl(sources)).toBe('https://okapi.invalid');
  });
});
