import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from './theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      // Large titles grow less than body text, as they do in the system's own text styles.
      maxFontSizeMultiplier={variantStyle.fontSize > 20 ? 1.4 : MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
        // With a line height, iOS can shrink text that fits down to 4 points.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
    />
  );
}
