import { LIFE_AREA_COLORS, type LifeAreaColor } from '../rows/lifeArea';

/** Returns the first colour that none of `lifeAreas` has, or the first colour when all are used. */
export function proposeLifeAreaColor(lifeAreas: { color: string }[]): LifeAreaColor {
  const usedColors = new Set(lifeAreas.map(({ color }) => color));
  return LIFE_AREA_COLORS.find((color) => !usedColors.has(color)) ?? LIFE_AREA_COLORS[0];
}
