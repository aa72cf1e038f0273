import type { FlexWidgetStyle } from 'react-native-android-widget';

import type { Theme } from '@/components/theme/themes';
import { translate } from '@/i18n/translate';

import type { NoticeViewModel } from '../viewModels/notice';
import { drawDisc, drawIcon, WidgetGraphic, type WidgetIconName } from './graphics';
import { WidgetCard } from './layout';
import { WidgetText } from './WidgetText';

const NOTICE_ICONS: Record<NoticeViewModel['reason'], WidgetIconName> = {
  signedOut: 'person',
  outOfDate: 'refresh',
  noTasks: 'sun',
  tasksDone: 'check',
  noHabits: 'leaf',
  noSavedStarts: 'bookmark',
};

interface NoticeViewProps {
  notice: NoticeViewModel;
  theme: Theme;
  path: string;
}

export function NoticeView({ notice: { reason }, theme, path }: NoticeViewProps) {
  const { primary, primaryContainer, text, textSecondary } = theme.colors;
  const title = translate(`widgets.notices.${reason}.title`);
  const message = translate(`widgets.notices.${reason}.message`);
  return (
    <WidgetCard theme={theme} path={path} label={`${title}. ${message}`} style={cardStyle}>
      <WidgetGraphic
        size={40}
        layers={[drawDisc(primaryContainer), drawIcon(NOTICE_ICONS[reason], primary, 0.52)]}
      />
      <WidgetText text={title} color={text} size={14} weight="700" />
      <WidgetText text={message} color={textSecondary} size={12} align="center" maxLines={2} />
    </WidgetCard>
  );
}

const cardStyle: FlexWidgetStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  flexGap: 5,
  paddingHorizontal: 10,
};
