export const companion = {
  channelName: 'Session in progress',
  plannedUntil: 'Planned until %{time}',
  pausedAt: 'Paused · %{timer} on the timer',
  overtime: 'Past your %{duration}',
  actions: { pauseSession: 'Pause', resumeSession: 'Resume', finishSession: 'Finish' },
} as const;
