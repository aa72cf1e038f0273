export const onboarding = {
  progress: '%{stepNumber} of %{stepCount}',
  signOut: 'Sign out',
  mode: {
    title: 'How will you\nuse Longarc?',
    description: 'You can switch at any time in Settings.',
    basic: {
      title: 'Basic',
      description:
        'Your own goals, tasks, focus and habits. You can still join a team that invites you.',
    },
    advanced: {
      title: 'Advanced',
      description: 'All of Basic, plus private teams, shared projects and assigning tasks.',
    },
  },
  lifeAreas: {
    title: 'What do you want to make time for?',
    description: 'Pick at least one life area. Its colour follows your goals and tasks everywhere.',
    required: 'Pick a life area, or name your own.',
    custom: 'Or name your own',
    customName: 'Life area name',
    suggestions: {
      study: 'Study',
      work: 'Work',
      health: 'Health',
      family: 'Family',
      creative: 'Creative',
      money: 'Money',
    },
  },
  goal: {
    title: 'What are you working towards?',
    description: 'Give it a number of hours. Every focus session moves it forward.',
    submit: 'Create goal',
    skip: 'Skip for now',
  },
  firstSync: {
    title: 'Getting your account ready',
    message:
      'Your goals, tasks and history are on their way. If you leave, this picks up where it stopped.',
    connecting: 'Connecting…',
    progress: { one: '1 item downloaded', other: '%{rowCount} items downloaded' },
    errorTitle: 'Your account hasn’t finished downloading',
  },
} as const;
