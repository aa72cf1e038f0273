import { View } from 'react-native';

import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '../theme/tokens';

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACE.sm,
    borderRadius: CORNER_RADIUS.pill,
    opacity: 0.45,
    backgroundColor: colors.outline,
  },
}));
