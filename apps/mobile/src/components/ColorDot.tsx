import { View } from 'react-native';

import { useLifeAreaColor } from './theme/ThemeProvider';

/** Marks a life area. `color` is the life area's colour name. */
export function ColorDot({ color, size = 8 }: { color: string | null; size?: number }) {
  const backgroundColor = useLifeAreaColor(color);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
