import { PixelRatio } from 'react-native';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { toHexColor } from './widgetProps';

/** A widget neither scrolls nor grows, so its text follows the system's size only this far. */
const MAX_FONT_SCALE = 1.15;

interface WidgetTextProps {
  text: string;
  color: string;
  size: number;
  weight?: TextWidgetStyle['fontWeight'];
  align?: TextWidgetStyle['textAlign'];
  maxLines?: number;
  /** For text whose `size` already fills the widget's width. */
  isFixedSize?: boolean;
}

export function WidgetText({
  text,
  color,
  size,
  weight,
  align,
  maxLines = 1,
  isFixedSize,
}: WidgetTextProps) {
  const fontSize = isFixedSize ? size : size * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: toHexColor(color), fontSize, fontWeight: weight, textAlign: align }}
    />
  );
}
