export const teams = {
  listTitle: 'Your teams',
  newTeam: 'New team',
  startTeam: 'Start a team',
  emptyTitle: 'Work on projects together',
  emptyMessage: 'A team shares projects and tasks. Everything else stays private.',
  privateTeam: 'Private team',
  memberCount: { one: '1 member', other: '%{count} members' },
  projectCount: { one: '1 project', other: '%{count} projects' },
  openTaskCount: { one: '1 open task', other: '%{count} open tasks' },
  roles: { owner: 'Owner', member: 'Member' },
  ownName: '%{name} (you)',
  sharedProjects: 'Shared projects',
  firstProject: 'Add the first project',
  members: 'Members',
  offlineMessage:
    'You’re offline. Projects and tasks still work, but members and invitations need a connection.',
  missingTitle: 'This team is no longer here',
  missingMessage: 'It was deleted, or you’re no longer a member. Your focus time is kept.',
  working: 'Working on it',
  assignee: { pickerTitle: 'Assign to', none: 'Nobody' },
  form: {
    name: 'Team name',
    create: 'Create team',
    hint: 'Only the people you invite can see it.',
  },
  menu: {
    label: 'Team options',
    rename: 'Rename team',
    leave: 'Leave team',
    delete: 'Delete team',
  },
  leave: {
    title: 'Leave “%{teamName}”?',
    message:
      'You’ll lose access to its projects, and your open tasks there will be unassigned. Your focus time is kept.',
    successorMessage: '%{name} becomes the owner.',
    lastMemberMessage:
      'You’re its only member, so the team will be deleted with its projects and tasks. Your focus time is kept.',
    done: 'You left “%{teamName}”',
  },
  delete: {
    title: 'Delete “%{teamName}”?',
    message:
      'Its projects and tasks will be deleted for every member. Everyone keeps their focus time. This can’t be undone.',
    done: 'Team deleted',
  },
  member: {
    remove: 'Remove %{name}',
    removeTitle: 'Remove %{name}?',
    removeMessage:
      'They’ll lose access to the team’s projects, and their open tasks will be unassigned.',
    removeConfirm: 'Remove',
    removed: '%{name} was removed',
  },
  invitations: {
    title: 'Invited',
    invite: 'Invite by e-mail',
    hint: 'It arrives by e-mail and in their Inbox, and lasts %{dayCount} days.',
    send: 'Send invitation',
    sent: 'Invitation sent to %{email}',
    mailFailed:
      'The e-mail couldn’t be sent. The invitation is saved, and waits in their Longarc Inbox.',
    resend: 'Resend',
    resendTo: 'Resend to %{email}',
    withdraw: 'Withdraw invitation',
    clear: 'Remove from the list',
    withdrawn: 'Invitation removed',
    declined: 'Declined',
    expired: 'Expired',
    expiresToday: 'Expires today',
    expiresIn: { one: 'Expires tomorrow', other: 'Expires in %{count} days' },
  },
} as const;
