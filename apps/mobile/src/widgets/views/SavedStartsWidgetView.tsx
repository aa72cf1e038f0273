import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { Theme } from '@/components/theme/themes';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

import {
  buildSavedStartsViewModel,
  type SavedStartViewModel,
} from '../viewModels/savedStartsViewModel';
import { drawDisc, drawIcon, WidgetGraphic } from './graphics';
import { WidgetButton, WidgetCard, WidgetGrid } from './layout';
import { NoticeView } from './NoticeView';
import {
  countFittingItems,
  getAccentColor,
  MIN_WIDE_WIDTH,
  toHexColor,
  type WidgetViewProps,
} from './widgetProps';
import { WidgetText } from './WidgetText';

const MIN_ROW_HEIGHT = 64;
const TILE_ALPHA_HEX = '1F';

export function SavedStartsWidgetView({ snapshot, clock, theme, width, height }: WidgetViewProps) {
  const viewModel = buildSavedStartsViewModel(snapshot, clock.now());
  const cardProps = { theme, path: '/saved-starts' };
  if (viewModel.type === 'notice') return <NoticeView {...cardProps} notice={viewModel} />;

  const { savedStarts } = viewModel;
  const rowCount = countFittingItems(height - SPACE.sm, MIN_ROW_HEIGHT, savedStarts.length);
  const columnCount = width >= MIN_WIDE_WIDTH && savedStarts.length > rowCount ? 2 : 1;
  return (
    <WidgetCard {...cardProps} label={translate('widgets.names.SavedStarts')} style={styles.card}>
      <WidgetGrid
        columnCount={columnCount}
        gap={SPACE.sm}
        cells={savedStarts.slice(0, rowCount * columnCount).map((savedStart) => (
          <SavedStartView key={savedStart.id} savedStart={savedStart} theme={theme} />
        ))}
      />
    </WidgetCard>
  );
}

function SavedStartView({ savedStart, theme }: { savedStart: SavedStartViewModel; theme: Theme }) {
  const { name, detail, color, isInFocus, tap } = savedStart;
  const { surface, text, textSecondary } = theme.colors;
  const accentColor = getAccentColor(theme, color);
  return (
    <WidgetButton
      tap={tap}
      label={joinDetails([isInFocus ? name : translate('widgets.startLabel', { name }), detail])}
      style={{ ...styles.tile, backgroundColor: toHexColor(`${accentColor}${TILE_ALPHA_HEX}`) }}
    >
      <WidgetGraphic
        size={24}
        layers={[drawDisc(accentColor), drawIcon(isInFocus ? 'timer' : 'play', surface, 0.55)]}
      />
      <FlexWidget style={styles.texts}>
        <WidgetText text={name} color={text} size={13} weight="500" maxLines={2} />
        <WidgetText text={detail} color={textSecondary} size={12} />
      </FlexWidget>
    </WidgetButton>
  );
}

const styles = {
  card: { padding: SPACE.sm },
  tile: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    flexGap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: CORNER_RADIUS.control,
  },
  texts: { width: 0, flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
