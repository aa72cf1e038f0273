import { Children, type CSSProperties, type JSX, type MouseEvent } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

import type { WidgetTap } from '@/widgets/viewModels/widgetTap';

import { handleWidgetTap } from '../standIns/previewWidgets';

/** Draws an Android widget's element tree as HTML, with flexbox in place of LinearLayout. */
export function WidgetElement({ element: { type, props } }: { element: JSX.Element }) {
  if (type === FlexWidget) return <FlexElement {...props} />;
  if (type === TextWidget) return <TextElement {...props} />;
  if (type === SvgWidget) return <SvgElement {...props} />;
  return <WidgetElement element={type(props)} />;
}

function FlexElement({ style = {}, accessibilityLabel, children, ...tap }: FlexWidgetProps) {
  function handleClick(event: MouseEvent) {
    event.stopPropagation();
    return handleWidgetTap(tap as WidgetTap);
  }

  const buttonProps = { role: 'button', 'aria-label': accessibilityLabel, onClick: handleClick };
  return (
    <div {...(tap.clickAction && buttonProps)} style={toFlexCss(style)}>
      {Children.map(children, (child) => child && <WidgetElement element={child} />)}
    </div>
  );
}

function TextElement({ text, maxLines, style = {} }: TextWidgetProps) {
  const { color, fontSize, fontWeight, textAlign } = style;
  return (
    <span
      className={maxLines === 1 ? 'widget-line' : 'widget-paragraph'}
      style={{ color, fontSize, fontWeight, textAlign, WebkitLineClamp: maxLines }}
    >
      {text}
    </span>
  );
}

function SvgElement({ svg, style }: SvgWidgetProps) {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img alt="" src={source} width={style?.width} height={style?.height} />;
}

function toFlexCss(style: FlexWidgetStyle): CSSProperties {
  const { padding, paddingVertical = padding, paddingHorizontal = padding } = style;
  const gradient = style.backgroundGradient;
  return {
    display: 'flex',
    boxSizing: 'border-box',
    overflow: 'hidden',
    flex: `${style.flex ?? 0} 0 auto`,
    flexDirection: style.flexDirection ?? 'column',
    alignItems: style.alignItems ?? 'flex-start',
    justifyContent: style.justifyContent,
    gap: style.flexGap,
    width: style.width === 'match_parent' ? '100%' : style.width,
    height: style.height === 'match_parent' ? '100%' : style.height,
    marginTop: style.marginTop,
    paddingTop: style.paddingTop ?? paddingVertical,
    paddingRight: style.paddingRight ?? paddingHorizontal,
    paddingBottom: style.paddingBottom ?? paddingVertical,
    paddingLeft: style.paddingLeft ?? paddingHorizontal,
    borderRadius: style.borderRadius,
    background: gradient
      ? `linear-gradient(${gradient.from}, ${gradient.to})`
      : style.backgroundColor,
  };
}
