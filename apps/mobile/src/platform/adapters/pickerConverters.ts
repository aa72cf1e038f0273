import { fromUtcDate } from '@longarc/core/dates/calendarDate';

import type { NativePickerProps } from '../nativeControls';

/** Converts between a value without a time zone and the instant that the system picker takes. */
interface PickerConverter {
  /** Defaults to the device's time zone. */
  timeZoneName?: string;
  toPickerDate: (value: string) => Date;
  fromPickerDate: (date: Date) => string;
}

export const PICKER_CONVERTERS: Record<NativePickerProps['mode'], PickerConverter> = {
  // Android applies the date limits in the device's time zone. Noon exists on every date in it.
  date: {
    toPickerDate: (value) => new Date(`${value}T12:00:00`),
    fromPickerDate: (date) =>
      fromUtcDate(new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))),
  },
  // In UTC, every time of day exists exactly once.
  time: {
    timeZoneName: 'UTC',
    toPickerDate: (value) => new Date(`2000-01-01T${value}:00.000Z`),
    fromPickerDate: (date) => date.toISOString().slice(11, 16),
  },
};
