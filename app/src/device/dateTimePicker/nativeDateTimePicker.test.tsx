import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { itOnAndroid, itOnIos } from '../test/platformTests';
import { nativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Dialog } = nativeDateTimePicker;
const onConfirm = jest.fn();
const PROPS = {
  mode: 'date',
  initialValue: '2026-06-10',
  languageCode: 'en',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  onConfirm,
};

function getPickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
}

function selectOnIos(date) {
  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, date);
}

function confirmDate(date) {
  if (Platform.OS === 'android') {
    getPickerProps().onValueChange({}, date);
  } else {
    selectOnIos(date);
    fireEvent.press(screen.getByText('OK'));
  }
}

beforeEach(() => jest.clearAllMocks());

it("confirms the date in the phone's time zone", () => {
  render(<Dialog {...PROPS} />);

  confirmDate(new Date(2026, 5, 12, 0, 5));

  expect(onConfirm).toHaveBeenCalledWith('2026-06-12');
});

it('confirms a time in 24-hour format', () => {
  render(<Dialog {...PROPS} mode="time" initialValue="09:00" />);

  confirmDate(new Date(2000, 0, 1, 18, 5));

  expect(onConfirm).toHaveBeenCalledWith('18:05');
});

it('includes the whole of minDate and maxDate', () => {
  render(<Dialog {...PROPS} minDate="2026-06-01" maxDate="2026-06-30" />);

  expect(getPickerProps()).toMatchObject({
    minimumDate: new Date(2026, 5, 1),
    maximumDate: new Date(2026, 5, 30, 23, 59, 59),
  });
});

itOnAndroid('does not reopen when its parent renders again', () => {
  render(<Dialog {...PROPS} />);

  screen.rerender(<Dialog {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

itOnIos('does not confirm before the button is pressed', () => {
  render(<Dialog {...PROPS} />);

  selectOnIos(new Date(2026, 5, 12));

  expect(onConfirm).not.toHaveBeenCalled();
});
