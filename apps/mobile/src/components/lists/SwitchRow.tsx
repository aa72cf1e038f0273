import { Switch } from 'react-native';

import { LIGHT_COLORS } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={LIGHT_COLORS.surface}
        />
      }
    />
  );
}
