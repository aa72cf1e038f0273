import type { InboxItem } from '@longarc/core/rows/inboxItem';

import { ChangeRejectedError } from '../rejection';
import type { TableRules } from './tableRules';

export function createInboxItemRules(): TableRules<InboxItem> {
  return {
    constrain(previous, { read, updatedAt }) {
      if (!previous) throw new ChangeRejectedError('not_found', 'This is no longer in your Inbox.');
      return { ...previous, read, updatedAt };
    },
  };
}
