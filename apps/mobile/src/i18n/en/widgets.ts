export const widgets = {
  names: { Focus: 'Focus', Today: 'Today', Habits: 'Habits', SavedStarts: 'Saved Starts' },
  notices: {
    signedOut: { title: 'Sign in', message: 'Open Longarc to bring your day here.' },
    outOfDate: { title: 'Time to catch up', message: 'Open Longarc to update today.' },
    noTasks: { title: 'Nothing planned', message: 'Tap to plan your day.' },
    tasksDone: { title: 'All done', message: 'That’s everything for today.' },
    noHabits: { title: 'No habits today', message: 'Tap to see your habits.' },
    noSavedStarts: { title: 'No Saved Starts', message: 'Tap to save a set-up you use often.' },
  },
  focus: {
    focusedToday: 'Focused today',
    ready: 'Ready when you are',
    timeToFocus: 'Time to focus',
    start: 'Start',
    endsAt: 'Ends %{time}',
    paused: 'Paused',
    overtime: 'Overtime',
  },
  today: {
    openCount: '%{openCount} left',
    complete: 'Complete %{title}',
    reopen: 'Reopen %{title}',
    start: 'Start focus on %{title}',
    inFocus: '%{title} is in focus',
  },
  habits: {
    metCount: '%{metCount} of %{dueCount}',
    allDone: 'All done',
    build: { ticked: 'Done', open: 'Not yet', amount: '%{value} of %{target}' },
    reduce: { ticked: 'Slipped', open: 'None', amount: '%{value} · max %{target}' },
  },
  startLabel: 'Start %{name}',
  inFocus: 'In focus',
  shortcuts: { startFocus: 'Start focus', addTask: 'Add task', newEntry: 'New journal entry' },
  help: {
    title: 'Widgets and watch',
    description: 'Start a session, tick a task or check in without opening Longarc.',
    galleryTitle: 'Widgets',
    previewLabel: 'Example of the %{name} widget',
    descriptions: {
      Focus: 'Start a session, then pause or finish it.',
      Today: 'Your next three tasks, ready to tick or start.',
      Habits: 'Today’s check-ins, one tap each.',
      SavedStarts: 'Your first four Saved Starts.',
    },
    pin: 'Add',
    pinLabel: 'Add the %{name} widget to the Home screen',
    pinUnsupported: 'Your launcher can’t add it from here. Follow the steps below.',
    stepsTitle: 'How to add one',
    moreTitle: 'Also outside the app',
    topics: {
      iosHome: {
        title: 'Home Screen',
        text: 'Touch and hold an empty spot. Tap Edit, then Add Widget (or tap +), and search for Longarc.',
      },
      iosLock: {
        title: 'Lock Screen',
        text: 'Touch and hold the Lock Screen and tap Customize. Tap the widget area by the clock, then choose Longarc.',
      },
      androidHome: {
        title: 'Home screen',
        text: 'Touch and hold an empty spot and tap Widgets. Find Longarc, then drag a widget into place.',
      },
      androidResize: {
        title: 'Change its size',
        text: 'Touch and hold the widget, then drag its edges. A larger Habits widget shows more habits.',
      },
      watch: {
        title: 'Apple Watch',
        text: 'In the Watch app on this iPhone, find Longarc under Available Apps and tap Install. It signs in with this phone.',
      },
      complication: {
        title: 'Watch face',
        text: 'Touch and hold your watch face, tap Edit, swipe to Complications and choose Longarc.',
      },
      liveActivity: {
        title: 'Live Activity',
        text: 'A running session appears on the Lock Screen by itself, with Pause and Finish.',
      },
      notification: {
        title: 'Session notification',
        text: 'A running session stays in your notifications, with Pause and Finish.',
      },
      watchUnavailable: {
        title: 'Watch',
        text: 'The watch app needs an iPhone and an Apple Watch.',
      },
      shortcuts: {
        title: 'App icon',
        text: 'Touch and hold the Longarc icon to start focus, add a task or write a journal entry.',
      },
    },
  },
} as const;
