import type { IconName } from '../Icon';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  /** A `false` entry is skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              titleColor={item.isDestructive ? 'error' : undefined}
              trailing={null}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
