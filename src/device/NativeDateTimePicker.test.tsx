import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './device';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/components/shared/Sheet', () => ({
  Sheet: ({ children, footer }: { children: ReactNode; footer: ReactNode }) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    title: 'Day',
    mode: 'date',
    value: '2027-01-14',
    onConfirm: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

function getNativeOptions() {
  return Platform.OS === 'android'
    ? openDialog.mock.calls[0]?.[0]
    : screen.root.findByProps({ minuteInterval: 15 }).props;
}

function pickDate(date: Date) {
  act(() => getNativeOptions().onValueChange({}, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

it("confirms the day that was picked in the phone's zone", () => {
  const props = buildProps();
  render(<NativeDateTimePicker {...props} />);

  pickDate(new Date('2027-02-01T00:30:00+09:00'));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-02-01');
});

it('confirms a time in the 24-hour format', () => {
  const props = buildProps({ mode: 'time', value: '09:00' });
  render(<NativeDateTimePicker {...props} />);

  pickDate(new Date('2001-01-15T17:45:00+09:00'));

  expect(props.onConfirm).toHaveBeenCalledWith('17:45');
});

it('closes after confirming', () => {
  const props = buildProps();
  render(<NativeDateTimePicker {...props} />);

  pickDate(new Date());

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('allows the whole of the maximum date', () => {
  render(<NativeDateTimePicker {...buildProps({ maximumDate: '2027-03-01' })} />);

  expect(getNativeOptions().maximumDate).toEqual(new Date('2027-03-01T23:59:59.999+09:00'));
});

it("does not reopen Android's dialog when its parent renders", () => {
  render(<NativeDateTimePicker {...buildProps()} />);
  openDialog.mockClear();

  screen.rerender(<NativeDateTimePicker {...buildProps()} />);

  expect(openDialog).not.toHaveBeenCalled();
});
