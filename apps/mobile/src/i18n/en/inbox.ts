export const inbox = {
  title: 'Inbox',
  unreadLabel: 'Inbox, %{unreadCount} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'You’re all caught up',
  emptyMessage: 'Team invitations and tasks assigned to you arrive here.',
  invitations: {
    title: 'Invitations',
    unnamedTitle: 'Team invitation',
    confirmMessage: 'Confirm your e-mail to open it',
    confirm: 'Confirm e-mail',
    offlineMessage: 'You’re offline. Connect to open it.',
    loadFailedMessage: 'It couldn’t be opened just now.',
    expiresToday: '%{senderName} invited you · expires today',
    expiresIn: {
      one: '%{senderName} invited you · expires tomorrow',
      other: '%{senderName} invited you · expires in %{count} days',
    },
    expired: 'Expired · ask %{senderName} for a new invitation',
    accept: 'Accept',
    decline: 'Decline',
    joined: 'You joined “%{teamName}”',
    declined: 'Invitation declined',
  },
  assignments: {
    title: 'Assigned to you',
  },
} as const;
