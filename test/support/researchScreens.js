import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';
import { pressDialogButton } from './systemUi';

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export async function openResearchScreen() {
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Research/);
}

export async function saveTodayWithPain(pain) {
  await pressControl('button', 'New entry');
  await pressControl('radio', `Pain ${pain}`);
  await pressControl('button', 'Save');
}

export async function confirmWithdrawal() {
  await pressControl('button', 'Withdraw');
  await pressDialogButton('Withdraw');
  await flushPromises();
}

export async function setConnected(services, isConnected) {
  act(() => services.connectivity.setConnected(isConnected));
  await flushPromises();
}
