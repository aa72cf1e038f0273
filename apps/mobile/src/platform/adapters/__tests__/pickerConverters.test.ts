import { PICKER_CONVERTERS } from '../pickerConverters';

it('gives the date picker noon in the time zone of the device', () => {
  expect(PICKER_CONVERTERS.date.toPickerDate('2027-03-14')).toEqual(new Date(2027, 2, 14, 12));
});

it.each([0, 23])('reads the local date from a picked instant in hour %i', (hour) => {
  expect(PICKER_CONVERTERS.date.fromPickerDate(new Date(2027, 2, 14, hour))).toBe('2027-03-14');
});

it.each(['00:00', '02:30', '23:59'])('round-trips the time %s', (time) => {
  const { toPickerDate, fromPickerDate } = PICKER_CONVERTERS.time;

  expect(fromPickerDate(toPickerDate(time))).toBe(time);
});
