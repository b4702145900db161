import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PresentationProvider } from '../../app/shell/PresentationProvider';
import { ServicesContext } from '../../context/ServicesContext';
import { DateTimePicker } from '../../device/DateTimePicker';
import { createTestServices } from '../support/createTestServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Opens the picker at UTC+13, where the local date and the UTC date differ. */
async function openPicker(props) {
  const services = createTestServices();
  services.clock.setTimeZone('Pacific/Auckland');
  const onConfirm = jest.fn();
  render(
    <ServicesContext value={services}>
      <PresentationProvider appearance="light" languageSetting="en">
        <DateTimePicker title="Date" onConfirm={onConfirm} {...props} />
      </PresentationProvider>
    </ServicesContext>,
  );
  await act(async () => {});
  const nativeMock = Platform.select({ ios: NativePicker, android: DateTimePickerAndroid.open });
  const [nativeProps] = nativeMock.mock.lastCall;

  function confirmInstant(instant) {
    act(() => nativeProps.onValueChange({}, instant));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    return onConfirm.mock.lastCall[0];
  }
  return { nativeProps, confirmInstant };
}

test("a date is confirmed in the phone's time zone", async () => {
  const { confirmInstant } = await openPicker({ mode: 'date', value: '2027-01-14' });

  expect(confirmInstant(new Date('2027-01-09T23:00:00Z'))).toBe('2027-01-10');
});

test('an unchanged time is confirmed as it was given', async () => {
  const { nativeProps, confirmInstant } = await openPicker({ mode: 'time', value: '02:30' });

  expect(confirmInstant(nativeProps.value)).toBe('02:30');
});

test('maximumDate includes the whole of its local day', async () => {
  const { nativeProps } = await openPicker({
    mode: 'date',
    value: '2027-01-10',
    maximumDate: '2027-01-14',
  });

  expect(nativeProps.maximumDate).toEqual(new Date('2027-01-14T10:59:00Z'));
});

if (Platform.OS === 'ios') {
  test('a value after maximumDate is confirmed as maximumDate', async () => {
    const { nativeProps, confirmInstant } = await openPicker({
      mode: 'date',
      value: '2027-02-01',
      maximumDate: '2027-01-14',
    });

    expect(confirmInstant(nativeProps.value)).toBe('2027-01-14');
  });
}
