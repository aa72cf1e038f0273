import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved colour, such as a life area's, that replaces `color`. */
  tint?: string;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
