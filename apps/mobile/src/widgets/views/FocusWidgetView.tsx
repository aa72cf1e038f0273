import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { GRADIENT_THEME } from '@/components/theme/themes';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

import {
  buildFocusViewModel,
  type IdleViewModel,
  type SessionViewModel,
} from '../viewModels/focusViewModel';
import { drawArc, drawDisc, drawIcon, WidgetGraphic } from './graphics';
import { WidgetButton, WidgetCard } from './layout';
import { NoticeView } from './NoticeView';
import { toHexColor, type WidgetViewProps } from './widgetProps';
import { WidgetText } from './WidgetText';

const { colors } = GRADIENT_THEME;
const CARD_PROPS = { theme: GRADIENT_THEME, path: '/focus' };
const PHASE_COLORS = {
  running: colors.text,
  paused: colors.textSecondary,
  overtime: colors.highlight,
};
const BRAND_MARK_LAYERS = [
  drawArc(colors.highlight, 2, 0.78),
  drawArc(colors.primary, 3.5, 0.55, 4),
];

/** Dark in either appearance, like the Focus screen. */
export function FocusWidgetView({ snapshot, clock, width }: WidgetViewProps) {
  const viewModel = buildFocusViewModel(snapshot, clock);
  const contentWidth = width - 2 * styles.card.paddingHorizontal;
  switch (viewModel.type) {
    case 'notice':
      return <NoticeView {...CARD_PROPS} notice={viewModel} />;
    case 'idle':
      return <IdleView idle={viewModel} width={contentWidth} />;
    case 'session':
      return <SessionView session={viewModel} width={contentWidth} />;
  }
}

function IdleView({ idle, width }: { idle: IdleViewModel; width: number }) {
  const { caption, headline, setupText, startTap } = idle;
  const startText = translate('widgets.focus.start');
  return (
    <WidgetCard {...CARD_PROPS} label={joinDetails([caption, headline])} style={styles.card}>
      <WidgetText text={caption} color={colors.textSecondary} size={12} />
      <Headline text={headline} color={colors.text} width={width} />
      <FlexWidget style={styles.spacer} />
      <WidgetText text={setupText} color={colors.textSecondary} size={12} />
      <WidgetButton tap={startTap} label={joinDetails([startText, setupText])} style={styles.start}>
        <WidgetGraphic size={18} layers={[drawIcon('play', colors.onPrimary)]} />
        <WidgetText text={startText} color={colors.onPrimary} size={15} weight="700" />
      </WidgetButton>
    </WidgetCard>
  );
}

function SessionView({ session, width }: { session: SessionViewModel; width: number }) {
  const { phase, headline, detail } = session;
  const toggleIcon = drawIcon(phase === 'paused' ? 'play' : 'pause', colors.onPrimary, 0.45);
  const markSize = Math.min(40, width - 2 * MIN_TARGET_SIZE - 2);
  const finishIcon = drawIcon('check', colors.text, 0.5);
  return (
    <WidgetCard {...CARD_PROPS} label={joinDetails([detail, headline])} style={styles.card}>
      <FlexWidget style={styles.controls}>
        <WidgetGraphic size={markSize} layers={BRAND_MARK_LAYERS} />
        <FlexWidget style={styles.spacer} />
        <WidgetButton tap={session.toggleTap} label={session.toggleLabel}>
          <WidgetGraphic size={38} layers={[drawDisc(colors.primary), toggleIcon]} />
        </WidgetButton>
        <WidgetButton tap={session.finishTap} label={translate('companion.actions.finishSession')}>
          <WidgetGraphic size={38} layers={[drawArc(colors.outline, 0.8), finishIcon]} />
        </WidgetButton>
      </FlexWidget>
      <FlexWidget style={styles.spacer} />
      <Headline text={headline} color={PHASE_COLORS[phase]} width={width} />
      <WidgetText text={detail} color={colors.textSecondary} size={13} maxLines={2} />
    </WidgetCard>
  );
}

function Headline({ text, color, width }: { text: string; color: string; width: number }) {
  // At this ratio "Ends 10:45 AM" fits on one line.
  const size = Math.min(30, width / 7);
  return <WidgetText text={text} color={color} size={size} weight="700" isFixedSize />;
}

const styles = {
  card: { paddingHorizontal: 14, paddingVertical: 12 },
  spacer: { flex: 1 },
  controls: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  start: {
    width: 'match_parent',
    flexDirection: 'row',
    flexGap: 4,
    marginTop: 6,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: toHexColor(colors.primary),
  },
} satisfies Record<string, FlexWidgetStyle>;
