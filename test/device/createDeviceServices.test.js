import { createDeviceServices } from '../../device/createDeviceServices';
import { createTestServices } from '../support/createTestServices';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', hostUri: 'laptop.invalid:8081' } },
}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));

const TEST_ONLY_SERVICES = ['databaseFaults', 'researchServer'];

test('the phone provides every service that the tests provide', () => {
  const testNames = Object.keys(createTestServices());
  const deviceNames = Object.keys(createDeviceServices());

  expect([...deviceNames, ...TEST_ONLY_SERVICES].sort()).toEqual(testNames.sort());
});

test('every member of a device service is defined, with the same type as in its fake', () => {
  const fakes = createTestServices();

  const mismatches = Object.entries(createDeviceServices()).flatMap(([serviceName, service]) =>
    Object.keys(service)
      .filter((member) => typeof service[member] !== typeof fakes[serviceName][member])
      .map((member) => `${serviceName}.${member}`),
  );

  expect(mismatches).toEqual([]);
});
