export const health = {
  title: 'Health data',
  providers: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  metrics: {
    steps: { name: 'Steps', noun: 'steps', unit: 'steps' },
    activeEnergy: { name: 'Active energy', noun: 'active energy', unit: 'kcal' },
    mindfulMinutes: { name: 'Mindful minutes', noun: 'mindful minutes', unit: 'minutes' },
    sleepHours: { name: 'Sleep', noun: 'sleep', unit: 'hours' },
  },
  terms: {
    what: {
      title: 'What is read',
      text: 'Only what you choose, kept as one total a day. Longarc never writes health data.',
    },
    why: { title: 'Why', text: 'To fill in the habits you link, even while the app is closed.' },
    where: {
      title: 'Where it goes',
      text: 'The daily total syncs to your Longarc account. It is never sold or shown to a team.',
    },
    control: {
      title: 'You stay in control',
      text: 'Stop at any time in Settings. Deleting your account erases the totals.',
    },
  },
  consent: {
    title: 'Link %{provider}',
    metrics: 'Longarc may read',
    noMetric: 'Choose at least one.',
    nextStep: 'Your phone will ask for permission next.',
    agree: 'Agree and continue',
  },
  picker: { title: 'Fill in from', manual: 'Nothing', manualDescription: 'I’ll log it myself' },
  status: {
    granted: 'Ready',
    denied: 'Not allowed on this phone',
    undetermined: 'Needs permission on this phone',
    unavailable: 'Not available on this phone',
    noData: 'Nothing found in the last 7 days',
    noConsent: 'Asks for your consent first',
  },
  banner: {
    denied: {
      title: 'Longarc can’t read your %{noun}',
      message: 'You can still check in yourself. To use the link, allow %{name} in %{provider}.',
    },
    noData: {
      title: 'No %{noun} found in the last 7 days',
      message:
        'You can still check in yourself. Check that %{name} is allowed for Longarc in %{provider}.',
    },
    undetermined: {
      title: 'This phone isn’t linked yet',
      message: 'Allow Longarc to read your %{noun} from %{provider}, or keep checking in yourself.',
    },
    unavailable: {
      title: '%{provider} isn’t available',
      message:
        'This phone doesn’t have it, or it needs an update. You can still log your %{noun} yourself.',
    },
    noConsent: {
      title: 'The health link is off',
      message: 'Longarc isn’t reading your %{noun}. What was logged before is still here.',
    },
    allow: 'Allow access',
    turnOn: 'Turn on',
  },
  settings: {
    off: 'Off',
    metricCount: { one: '%{name}', other: '%{count} metrics' },
    description: 'Choose what Longarc may read from %{provider} to fill in your habits.',
    consents: 'Your consent',
    agreedOn: 'Agreed on %{date}',
    notRead: 'Not read',
    revokeHint:
      'Turn one off and Longarc stops reading it on all your devices. Past check-ins stay.',
    revoked: 'Consent withdrawn. Your check-ins are still here.',
    about: 'How it works',
  },
  privacy: {
    title: 'Your health data',
    description:
      'With your consent, Longarc can read steps, active energy, mindful minutes and sleep.',
  },
} as const;
