import { DARK_THEME, LIGHT_THEME } from '@/components/theme/themes';
import type { WidgetKind } from '@/platform/companion';

import { FocusWidgetView } from './views/FocusWidgetView';
import { HabitsWidgetView } from './views/HabitsWidgetView';
import { SavedStartsWidgetView } from './views/SavedStartsWidgetView';
import { TodayWidgetView } from './views/TodayWidgetView';
import type { WidgetViewProps } from './views/widgetProps';

// The library calls these as plain functions: a view can use no hook, fragment or null result.
const WIDGET_VIEWS = {
  Focus: FocusWidgetView,
  Today: TodayWidgetView,
  Habits: HabitsWidgetView,
  SavedStarts: SavedStartsWidgetView,
};

/** Returns both appearances, between which the launcher switches without the app. */
export function createWidgetElements(kind: WidgetKind, props: Omit<WidgetViewProps, 'theme'>) {
  const WidgetView = WIDGET_VIEWS[kind];
  return {
    light: <WidgetView {...props} theme={LIGHT_THEME} />,
    dark: <WidgetView {...props} theme={DARK_THEME} />,
  };
}
