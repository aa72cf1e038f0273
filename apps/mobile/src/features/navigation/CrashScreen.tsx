import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTheme } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';

import { useSplashDismissal } from './useSplashDismissal';

/** The root error boundary. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();
  useSplashDismissal();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        title={translate('common.errors.crashTitle')}
        message={translate('common.errors.loadMessage')}
      >
        <Button size="small" label={translate('common.actions.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
