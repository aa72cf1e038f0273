import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'value' | 'onPress'> {
  isDestructive?: boolean;
}

/** A row that acts at once, such as Add, Show more or Delete, and therefore has no chevron. */
export function ActionRow({ isDestructive = false, ...rowProps }: ActionRowProps) {
  return <ListRow {...rowProps} titleColor={isDestructive ? 'error' : 'primary'} trailing={null} />;
}
