import { sumBy } from '../collections';

export function sumFocusedSec(items: { focusedSec: number }[]): number {
  return sumBy(items, ({ focusedSec }) => focusedSec);
}
