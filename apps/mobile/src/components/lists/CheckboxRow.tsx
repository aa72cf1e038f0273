import type { ComponentProps } from 'react';

import { CheckMark } from '../forms/CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

type CheckboxRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'style' | 'onPress'> &
  ComponentProps<typeof CheckMark>;

export function CheckboxRow({ isChecked, tint, shape, ...rowProps }: CheckboxRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} tint={tint} shape={shape} />}
      trailing={null}
    />
  );
}
