import { useState } from 'react';

import { translate } from '@/i18n/translate';
import type { NativePickerProps } from '@/platform/nativeControls';

import { Button } from '../Button';
import { useNativeControls } from '../NativeControlsContext';

interface DateTimeFormProps extends Omit<NativePickerProps, 'value' | 'onChange'> {
  initialValue: string;
  onSubmit: (value: string) => void;
}

/** The system's date or time picker, with a button that confirms its value. */
export function DateTimeForm({ initialValue, onSubmit, ...pickerProps }: DateTimeFormProps) {
  const { DateTimePicker } = useNativeControls();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <DateTimePicker {...pickerProps} value={value} onChange={setValue} />
      <Button label={translate('common.actions.done')} onPress={() => onSubmit(value)} />
    </>
  );
}
