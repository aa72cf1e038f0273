import { fromUtcDate, toUtcDate } from '@longarc/core/dates/calendarDate';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { useTheme } from '@/components/theme/ThemeProvider';
import { formatDate, formatTimeOfDay } from '@/i18n/dates';

import type { NativePickerProps } from '../nativeControls';

/** Shows the system picker: inline on iOS, and as a dialog behind a button on Android. */
export function DeviceDateTimePicker({
  mode,
  value,
  onChange,
  label,
  minimumDate,
  maximumDate,
}: NativePickerProps) {
  const { colors, isDark } = useTheme();
  // The values have no time zone, so the picker works in UTC, which has no daylight saving.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: mode === 'date' ? toUtcDate(value) : new Date(`2000-01-01T${value}:00.000Z`),
    minimumDate: minimumDate ? toUtcDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toUtcDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(mode === 'date' ? fromUtcDate(date) : date.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'android') {
    const formattedValue =
      mode === 'date' ? formatDate(value, 'weekdayDayMonth') : formatTimeOfDay(value);
    return (
      <Button
        variant="secondary"
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={formattedValue}
        aria-label={`${label}, ${formattedValue}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      aria-label={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
    />
  );
}
