import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { Theme } from '@/components/theme/themes';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

import {
  buildTodayViewModel,
  MAX_TASK_COUNT,
  type TaskViewModel,
} from '../viewModels/todayViewModel';
import { drawArc, drawDisc, drawIcon, WidgetGraphic } from './graphics';
import { HEADER_HEIGHT, WidgetButton, WidgetCard, WidgetTitleBar } from './layout';
import { NoticeView } from './NoticeView';
import {
  countFittingItems,
  getAccentColor,
  MIN_WIDE_WIDTH,
  type WidgetViewProps,
} from './widgetProps';
import { WidgetText } from './WidgetText';

const BOTTOM_PADDING = 6;
const MIN_ROW_HEIGHT = 38;
const MAX_ROW_HEIGHT = 60;

export function TodayWidgetView({ snapshot, clock, theme, width, height }: WidgetViewProps) {
  const viewModel = buildTodayViewModel(snapshot, clock.now());
  if (viewModel.type === 'notice') return <NoticeView notice={viewModel} theme={theme} path="/" />;

  const { summary, tasks } = viewModel;
  const title = translate('widgets.names.Today');
  const listHeight = height - HEADER_HEIGHT - BOTTOM_PADDING;
  const rowCount = countFittingItems(listHeight, MIN_ROW_HEIGHT, MAX_TASK_COUNT);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, listHeight / rowCount);
  const isWide = width >= MIN_WIDE_WIDTH;
  return (
    <WidgetCard theme={theme} path="/" label={joinDetails([title, summary])}>
      <WidgetTitleBar theme={theme} title={title} summary={summary} />
      {tasks.slice(0, rowCount).map((task) => (
        <TaskView key={task.id} task={task} theme={theme} height={rowHeight} isWide={isWide} />
      ))}
    </WidgetCard>
  );
}

interface TaskViewProps {
  task: TaskViewModel;
  theme: Theme;
  height: number;
  isWide: boolean;
}

function TaskView({ task, theme, height, isWide }: TaskViewProps) {
  const { title, isDone, isInFocus } = task;
  const { colors } = theme;
  const accentColor = getAccentColor(theme, task.color);
  const checkboxLayers = isDone
    ? [drawDisc(accentColor), drawIcon('check', colors.surface, 0.7)]
    : [drawArc(accentColor, 2)];
  return (
    <FlexWidget style={{ ...styles.row, height }}>
      <WidgetButton
        tap={task.toggleTap}
        label={translate(`widgets.today.${isDone ? 'reopen' : 'complete'}`, { title })}
        style={styles.button}
      >
        <WidgetGraphic size={22} layers={checkboxLayers} />
      </WidgetButton>
      <WidgetButton tap={task.openTap} label={title} style={styles.title}>
        <WidgetText
          text={title}
          color={isDone ? colors.textSecondary : colors.text}
          size={isWide ? 14 : 12}
          weight="500"
          maxLines={isWide ? 1 : 2}
        />
      </WidgetButton>
      {isWide && !isDone && (
        <WidgetButton
          tap={task.startTap}
          label={translate(`widgets.today.${isInFocus ? 'inFocus' : 'start'}`, { title })}
          style={styles.button}
        >
          <WidgetGraphic
            size={18}
            layers={[drawIcon(isInFocus ? 'timer' : 'play', colors.primary)]}
          />
        </WidgetButton>
      )}
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', paddingLeft: 3 },
  button: { height: 'match_parent' },
  title: { width: 0, height: 'match_parent', flex: 1, alignItems: 'flex-start', paddingRight: 8 },
} satisfies Record<string, FlexWidgetStyle>;
