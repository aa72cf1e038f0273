import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { CircularProgress } from './progress/CircularProgress';
import { Text } from './Text';
import { createStyleHook, useTheme } from './theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from './theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Small buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <CircularProgress size={104} strokeWidth={4} fraction={0.14} tint={colors.highlight}>
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} color="primary" />
        </View>
      </CircularProgress>
      <Text variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  iconCircle: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  title: { maxWidth: 310, marginTop: SPACE.lg, fontSize: 19, lineHeight: 26 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginHorizontal: -SPACE.lg,
    marginTop: SPACE.lg,
  },
}));
