import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDatePicker } from './PhoneDatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-11T08:00:00');

const renderPicker = platform => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'date',
    value: new Date('2027-01-10T08:00:00'),
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<PhoneDatePicker {...props} testID="picker" />);
  return props;
};

test('on Android, confirms the date that the dialog returns', () => {
  const { onConfirm } = renderPicker('android');

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('on Android, cancels when the dialog is dismissed', () => {
  const { onCancel } = renderPicker('android');

  DateTimePickerAndroid.open.mock.calls[0][0].onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('on Android, does not reopen the dialog on a second render', () => {
  const props = renderPicker('android');

  screen.rerender(<PhoneDatePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('on iOS, confirms only the final position of the wheels', () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, PICKED_DATE);
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});
