import fc from 'fast-check';
import { Dimensions } from 'react-native';

import { closeAllDatabases } from './sqlite';
import { mockCreateStore, resetStores } from './stores';

// The libraries' own Jest doubles for their native halves.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Testing Library reads the state of the iOS switch only; on Android it needs aria-checked.
jest.mock('react-native/Libraries/Components/Switch/Switch', () => {
  const Switch = jest.requireActual('react-native/Libraries/Components/Switch/Switch').default;
  return { __esModule: true, default: (props) => <Switch {...props} aria-checked={props.value} /> };
});

jest.mock('zustand', () => ({ ...jest.requireActual('zustand'), create: mockCreateStore }));

// React Native's Jest mock has fontScale 2, which selects the large-text layouts.
const dimensions = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window: dimensions, screen: dimensions });

// FAST_CHECK_SEED explores other inputs; a failure prints the seed that reproduces it.
fc.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 20270114), numRuns: 100 });

beforeEach(resetStores);
afterAll(closeAllDatabases);
