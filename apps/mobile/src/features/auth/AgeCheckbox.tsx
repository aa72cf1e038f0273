import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/forms/CheckMark';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { ListRow } from '@/components/lists/ListRow';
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
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={translate('auth.signUp.age', { age })}
        leading={
          <CheckMark
            shape="square"
            isChecked={isChecked}
            tint={error ? colors.error : colors.primary}
          />
        }
        trailing={null}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
