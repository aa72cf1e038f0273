import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';
import { useActiveSession } from '@/queries/activeSession';
import { useTabBarLayout } from '@/state/tabBarLayout';

import { FocusLauncher } from '../focus/buttons/FocusLauncher';
import { SessionBar } from '../focus/bar/SessionBar';

export const TABS = [
  { routeName: 'index', label: translate('common.tabs.today'), icon: 'sunny' },
  { routeName: 'tasks', label: translate('common.tabs.tasks'), icon: 'checkbox' },
  { routeName: 'goals', label: translate('common.tabs.goals'), icon: 'flag' },
  { routeName: 'habits', label: translate('common.tabs.habits'), icon: 'leaf' },
  { routeName: 'review', label: translate('common.tabs.review'), icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: session } = useActiveSession();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      onLayout={(event) => useTabBarLayout.setState({ height: event.nativeEvent.layout.height })}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.45]}
        style={styles.fade}
      />
      {session && <SessionBar session={session} />}
      <View style={styles.row}>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ routeName, label, icon }) => {
            const isSelected = routeName === selectedRouteName;
            const color = isSelected ? 'primary' : 'textSecondary';
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => {
                  playHaptic('selection');
                  navigation.navigate(routeName);
                }}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text
                  variant="small"
                  weight={isSelected ? 'bold' : 'semibold'}
                  color={color}
                  maxFontSizeMultiplier={1.15}
                  style={styles.label}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {!session && <FocusLauncher />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  fade: {
    position: 'absolute',
    top: -SPACE.xl,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', gap: SPACE.sm },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    height: 62,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 11, lineHeight: 14 },
}));
