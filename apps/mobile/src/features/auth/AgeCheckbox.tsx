import { useImperativeHandle, type Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { useScreenScrollRef } from '@/components/screen/ScrollContent';
import { useTheme } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';

interface AgeCheckboxProps {
  /** The form calls `focus` on its first invalid field. */
  ref: Ref<{ focus(): void }>;
  age: number;
  isChecked: boolean;
  error?: string;
  onChange: (isChecked: boolean) => void;
}

export function AgeCheckbox({ ref, age, isChecked, error, onChange }: AgeCheckboxProps) {
  const { colors } = useTheme();
  const scrollRef = useScreenScrollRef();
  // The age boxes end the form, where the keyboard or the footer would cover their error.
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      scrollRef?.current?.scrollToEnd();
    },
  }));

  return (
    <FieldFrame error={error}>
      <CheckboxRow
        title={translate('auth.signUp.age', { age })}
        shape="square"
        isChecked={isChecked}
        tint={error ? colors.error : colors.primary}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
