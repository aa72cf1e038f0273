import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { Theme } from '@/components/theme/themes';
import { joinDetails } from '@/i18n/text';

import { buildHabitsViewModel, type HabitViewModel } from '../viewModels/habitsViewModel';
import { drawArc, drawIcon, WidgetGraphic } from './graphics';
import { HEADER_HEIGHT, WidgetButton, WidgetCard, WidgetGrid, WidgetTitleBar } from './layout';
import { NoticeView } from './NoticeView';
import { countFittingItems, type WidgetViewProps } from './widgetProps';
import { WidgetText } from './WidgetText';

const MIN_CELL_WIDTH = 68;
const MIN_CELL_HEIGHT = 96;
const MAX_COLUMN_COUNT = 5;
const MAX_ROW_COUNT = 4;

export function HabitsWidgetView({ snapshot, clock, theme, width, height }: WidgetViewProps) {
  const columnCount = countFittingItems(width, MIN_CELL_WIDTH, MAX_COLUMN_COUNT);
  const rowCount = countFittingItems(height - HEADER_HEIGHT, MIN_CELL_HEIGHT, MAX_ROW_COUNT);
  const viewModel = buildHabitsViewModel(snapshot, clock.now(), columnCount * rowCount);
  const cardProps = { theme, path: '/habits' };
  if (viewModel.type === 'notice') return <NoticeView {...cardProps} notice={viewModel} />;

  const { title, summary, habits } = viewModel;
  return (
    <WidgetCard {...cardProps} label={joinDetails([title, summary])} style={styles.card}>
      <WidgetTitleBar theme={theme} title={title} summary={summary} />
      <WidgetGrid
        columnCount={Math.min(columnCount, habits.length)}
        cells={habits.map((habit) => (
          <HabitView key={habit.id} habit={habit} theme={theme} />
        ))}
      />
    </WidgetCard>
  );
}

function HabitView({ habit, theme: { colors } }: { habit: HabitViewModel; theme: Theme }) {
  const { name, detail, icon, fraction } = habit;
  const tint = habit.isOverLimit ? colors.warning : colors.primary;
  const ringLayers = [
    drawArc(colors.fill, 2.2),
    drawArc(tint, 2.2, fraction),
    drawIcon(icon, fraction > 0 ? tint : colors.outline, 0.42),
  ];
  return (
    <WidgetButton tap={habit.tap} label={joinDetails([name, detail])} style={styles.habit}>
      <FlexWidget style={styles.ring}>
        <WidgetGraphic size={48} layers={ringLayers} />
      </FlexWidget>
      <WidgetText text={name} color={colors.text} size={13} weight="500" />
      <WidgetText text={detail} color={colors.textSecondary} size={12} />
    </WidgetButton>
  );
}

const styles = {
  card: { paddingBottom: 6 },
  habit: { width: 'match_parent', height: 'match_parent', paddingHorizontal: 6 },
  ring: { paddingBottom: 6 },
} satisfies Record<string, FlexWidgetStyle>;
