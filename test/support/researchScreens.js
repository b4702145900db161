import { act } from '@testing-library/react-native';

import { pressButton, pressControl } from './controls';
import { flushPromises } from './renderApp';
import { pressDialogButton } from './systemUi';

export async function openResearchScreen() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Research/);
}

export async function confirmWithdrawal() {
  await pressButton('Withdraw');
  await pressDialogButton('Withdraw');
}

export async function setConnected(services, isConnected) {
  act(() => services.connectivity.setConnected(isConnected));
  await flushPromises();
}
