export const notifications = {
  channels: {
    timer: 'Session and break ends',
    habits: 'Habit reminders',
    reflection: 'Weekly reflection',
  },
  sessionEnd: {
    title: 'That’s %{duration} of focus',
    body: '%{name}: finish now, or keep going. Overtime counts too.',
  },
  breakEnd: { title: 'Your break is over', body: 'Start the next session when you’re ready.' },
  checkHabit: {
    build: 'A good moment for today’s check-in.',
    reduce: 'You’re going without this today.',
  },
  numericHabit: { build: 'Today’s target is %{amount}.', reduce: 'Today’s limit is %{amount}.' },
  weeklyReflection: {
    title: 'How was your week?',
    body: 'See what added up, and write a few lines.',
  },
  sessionPrompt: {
    request: 'Allow notifications, and Longarc will tell you when this session’s time is up.',
    refused: 'Notifications are off, so there’s no alert when time is up. The timer still runs.',
    exactAlarm: 'Android may deliver the alert late. Allow “Alarms & reminders” to get it on time.',
    allow: 'Allow',
  },
  settings: {
    title: 'Reminders',
    habits: 'Habits',
    weeklyReflection: 'Weekly reflection',
    dayAndTime: 'When',
    dayAndTimeValue: '%{weekday}, %{time}',
    allow: 'Allow notifications',
    allowReason: 'For reminders and the end of a session',
    time: 'Time',
    enableInSystem: 'Enable notifications in system settings',
    openSystemSettings: 'Open system settings',
    exactAlarm: 'Deliver on time',
    exactAlarmReason: 'Allow “Alarms & reminders”, or alerts may be late',
  },
} as const;
