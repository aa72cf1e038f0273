import { playHaptic } from '../haptics';
import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS } from '../theme/tokens';
import { Touchable, type TouchableProps } from '../Touchable';

/** A tile that is outlined while selected. Its role is `radio` unless `role` says `checkbox`. */
export function ChoiceTile({
  isSelected,
  onPress,
  style,
  ...props
}: TouchableProps & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      onPress={() => {
        playHaptic('selection');
        onPress?.();
      }}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
