import { View } from 'react-native';

import { translate } from '@/i18n/translate';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({
  label = translate('common.actions.search'),
  ...inputProps
}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={200}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={translate('common.actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE },
}));
