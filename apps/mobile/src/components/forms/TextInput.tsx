import { use, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useNativeControls } from '../NativeControlsContext';
import { InsideSheetContext } from '../overlays/sheetStack';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  variant?: keyof typeof TEXT_STYLES;
  ref?: Ref<NativeTextInput>;
}

/** An unframed text input in the theme's font. Inside a sheet it lifts the sheet above the keyboard. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useNativeControls();
  const Input = use(InsideSheetContext) ? SheetTextInput : NativeTextInput;
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        fontStyle,
        styles.input,
        { color: colors.text },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
