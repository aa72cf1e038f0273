export const today = {
  planned: 'Planned',
  empty: 'Nothing planned — add a task or pull from Inbox.',
} as const;
