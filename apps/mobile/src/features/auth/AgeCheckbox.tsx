import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { useTheme } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';

interface AgeCheckboxProps {
  age: number;
  isChecked: boolean;
  error?: string;
  onChange: (isChecked: boolean) => void;
}

export function AgeCheckbox({ age, isChecked, error, onChange }: AgeCheckboxProps) {
  const { colors } = useTheme();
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
