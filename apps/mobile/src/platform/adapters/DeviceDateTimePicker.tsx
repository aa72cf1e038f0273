import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { useTheme } from '@/components/theme/ThemeProvider';
import { formatDate, formatTimeOfDay } from '@/i18n/dates';

import type { NativePickerProps } from '../nativeControls';
import { PICKER_CONVERTERS } from './pickerConverters';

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
  const { timeZoneName, toPickerDate, fromPickerDate } = PICKER_CONVERTERS[mode];
  const pickerProps = {
    mode,
    timeZoneName,
    value: toPickerDate(value),
    minimumDate: minimumDate ? toPickerDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toPickerDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(date)),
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
