/** The presets that the server creates at sign-up, and the values that Reset restores. */
export const BUILT_IN_PRESETS = [
  { kind: 'deep', name: 'Deep work', durationMin: 50 },
  { kind: 'creative', name: 'Creative', durationMin: 30 },
  { kind: 'admin', name: 'Quick admin', durationMin: 15 },
] as const;
