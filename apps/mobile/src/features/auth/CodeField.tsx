import { MAILED_CODE_LENGTH } from '@longarc/core/api/account';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { TextInput } from '@/components/forms/TextInput';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Runs when the last digit is entered. The number pad of iOS has no Return key. */
  onComplete: () => unknown;
}

/** Shows a box for each digit. One invisible input covers them, so that paste and autofill work. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values, Output>) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const code: string = value;
  const cursorIndex = Math.min(code.length, MAILED_CODE_LENGTH - 1);

  function changeCode(text: string) {
    const nextCode = applyCodeInput(code, text);
    onChange(nextCode);
    if (nextCode !== code && nextCode.length === MAILED_CODE_LENGTH) onComplete();
  }

  return (
    <View>
      <View style={styles.boxes}>
        {Array.from({ length: MAILED_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              isFocused && index === cursorIndex && styles.focusedBox,
              error && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
        <TextInput
          ref={ref}
          aria-label={translate('auth.code.label')}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error?.message} />
    </View>
  );
}

/** A whole code that is pasted or autofilled after `previousCode` replaces it. */
function applyCodeInput(previousCode: string, text: string): string {
  const appendedDigits = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  return appendedDigits.length === MAILED_CODE_LENGTH ? appendedDigits : extractDigits(text);
}

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, MAILED_CODE_LENGTH);
}

const useStyles = createStyleHook(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // With text this narrow, any tap puts the caret after the last digit.
    fontSize: 1,
    // iOS sends no touches to a view whose opacity is under 0.01.
    opacity: 0.02,
    color: 'transparent',
  },
}));
