import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneStartPicker } from '../../src/services/device/StartPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const open = jest.mocked(DateTimePickerAndroid.open);
const lastDialog = () => open.mock.lastCall[0];

// 12 February, 06:30 in Sydney.
const value = new Date('2027-02-11T19:30:00Z');
const earliest = new Date('2027-02-01T09:00:00Z');
const latest = new Date('2028-02-01T09:00:00Z');
const nextDay = new Date('2027-02-12T19:30:00Z');
const nextDayLater = new Date('2027-02-12T21:00:00Z');
const inSydney = { value, timeZoneName: 'Australia/Sydney' };
const bounded = { ...inSydney, minimumDate: earliest, maximumDate: latest };

function showPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <PhoneStartPicker
      timeZone="Australia/Sydney"
      {...{ value, earliest, latest, onChange }}
    />
  );
  return onChange;
}

afterEach(() => {
  open.mockClear();
  jest.restoreAllMocks();
});

test('iOS shows one picker in the session’s zone', () => {
  const onChange = showPicker('ios');
  expect(screen.root.props).toMatchObject({ mode: 'datetime', ...bounded });

  fireEvent(screen.root, 'valueChange', {}, nextDay);
  expect(onChange.mock.calls).toEqual([[nextDay]]);
  expect(open).not.toHaveBeenCalled();
});

test('Android asks for the date, then for the time on that date', () => {
  const onChange = showPicker('android');
  fireEvent.press(screen.getByRole('button', { name: /^Date: .*12/ }));
  expect(lastDialog()).toMatchObject({ mode: 'date', ...bounded });
  expect(onChange).not.toHaveBeenCalled();

  lastDialog().onValueChange({}, nextDay);
  expect(lastDialog()).toMatchObject({
    ...inSydney,
    mode: 'time',
    value: nextDay,
  });

  lastDialog().onValueChange({}, nextDayLater);
  expect(onChange.mock.calls).toEqual([[nextDay], [nextDayLater]]);
});

test('Android can change the time alone', () => {
  showPicker('android');
  fireEvent.press(screen.getByRole('button', { name: /^Time: 0?6.30/ }));
  expect(open.mock.calls).toMatchObject([[{ mode: 'time', ...inSydney }]]);
});
