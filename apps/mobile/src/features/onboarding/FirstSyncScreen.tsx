import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useAccount, useSyncStatus } from '@/state/AccountContext';

import { useSplashDismissal } from '../navigation/useSplashDismissal';
import { SetupSignOutButton } from './SetupSignOutButton';

/** A sync that ends within this time shows only the background. */
const CONTENT_DELAY_MS = 800;

/** Shown until this device has pulled the whole account once. */
export function FirstSyncScreen() {
  useSplashDismissal();
  const [isContentVisible, setIsContentVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsContentVisible(true), CONTENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      {isContentVisible && (
        <Animated.View entering={FadeIn} style={styles.content}>
          <ScrollContent footer={<SetupSignOutButton />}>
            <FirstSyncStatus />
          </ScrollContent>
        </Animated.View>
      )}
    </Screen>
  );
}

function FirstSyncStatus() {
  const { colors } = useTheme();
  const { sync } = useAccount();
  const { isSyncing, errorMessage, pulledRowCount } = useSyncStatus((status) => status);
  // `errorMessage` stays set during a retry, until that run succeeds.
  const isDownloading = isSyncing && pulledRowCount > 0;

  if (errorMessage !== null && !isDownloading) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={translate('onboarding.firstSync.errorTitle')}
        message={errorMessage}
      >
        <Button
          size="small"
          label={translate('common.actions.retry')}
          isBusy={isSyncing}
          onPress={sync.requestSync}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={translate('onboarding.firstSync.title')}
      message={translate('onboarding.firstSync.message')}
    >
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Text weight="semibold" color="primary" style={styles.count}>
          {pulledRowCount === 0
            ? translate('onboarding.firstSync.connecting')
            : translate('onboarding.firstSync.progress', {
                count: pulledRowCount,
                rowCount: formatNumber(pulledRowCount),
              })}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.sm },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
