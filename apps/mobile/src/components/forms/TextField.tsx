import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { translate } from '@/i18n/translate';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MAX_FONT_SCALE, SPACE, TEXT_STYLES } from '../theme/tokens';
import { FieldFrame } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A labelled text input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // The input fills the frame under its label, so that a tap anywhere in the frame focuses it.
  const labelHeight =
    TEXT_STYLES.caption.lineHeight * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      <View style={styles.content}>
        <Text
          aria-hidden
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        <TextInput
          aria-label={label}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline
              ? { minHeight: 72, marginTop: SPACE.sm + labelHeight }
              : { paddingTop: SPACE.sm + labelHeight },
            style,
          ]}
        />
      </View>
      {secureTextEntry && (
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={translate(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  label: { position: 'absolute', top: SPACE.sm, left: SPACE.lg, right: SPACE.sm },
  input: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  revealButton: { marginRight: SPACE.xs },
});
