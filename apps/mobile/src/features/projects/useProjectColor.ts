import { useLifeAreaColor, useTheme } from '@/components/theme/ThemeProvider';
import type { ProjectProgress } from '@/data/repositories/projectSummaries';

/** Returns the colour of the project's life area, or the primary colour when it has none. */
export function useProjectColor({ color }: ProjectProgress): string {
  const { colors } = useTheme();
  const lifeAreaColor = useLifeAreaColor(color);
  return color ? lifeAreaColor : colors.primary;
}
