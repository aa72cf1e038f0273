import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

export function UnreadDot() {
  const styles = useStyles();
  return <View role="img" aria-label={translate('inbox.unread')} style={styles.dot} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: { width: 9, height: 9, borderRadius: CORNER_RADIUS.pill, backgroundColor: colors.primary },
}));
