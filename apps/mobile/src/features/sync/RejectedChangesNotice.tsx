import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';
import { useRejectedChangeCount } from '@/queries/unsyncedChanges';

/** Shows under a tab's header for as long as the "Couldn't sync" list has an entry. */
export function RejectedChangesNotice() {
  const styles = useStyles();
  const count = useRejectedChangeCount();
  if (count === 0) return null;
  return (
    <Touchable
      aria-live="polite"
      onPress={() => router.navigate('/settings/sync')}
      style={styles.notice}
    >
      <Icon name="alert-circle-outline" color="warning" />
      <Text variant="subhead" weight="bold" color="warning" style={styles.message}>
        {translate('sync.rejected.notice', { count })}
      </Text>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.warningContainer,
  },
  message: { flex: 1 },
}));
