import type { LifeArea } from '@longarc/core/rows/lifeArea';

import type { Option } from '@/components/forms/OptionList';

export function toLifeAreaOption({ id, name, color }: LifeArea): Option<string> {
  return { value: id, label: name, dotColor: color };
}

/** An archived life area stays selectable only while it is the `currentId` of the edited row. */
export function filterSelectableLifeAreas(
  lifeAreas: LifeArea[],
  currentId: string | null | undefined,
): LifeArea[] {
  return lifeAreas.filter(({ id, archived }) => !archived || id === currentId);
}
