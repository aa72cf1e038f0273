import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/components/theme/ThemeProvider';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

/** Replaces a button while its request to the server is pending. */
export function RequestSpinner() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={translate('teams.working')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
