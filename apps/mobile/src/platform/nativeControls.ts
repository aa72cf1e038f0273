import type { ComponentType, Ref } from 'react';
import type { ColorSchemeName, TextInput, TextInputProps } from 'react-native';

export interface NativePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  label: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** Controls that only work on a phone. */
export interface NativeControls {
  DateTimePicker: ComponentType<NativePickerProps>;
  /** A text input that makes its bottom sheet avoid the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Sets the appearance of the dialogs and menus that the system draws for the app. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
}
