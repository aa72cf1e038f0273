export const goals = {
  pickerTitle: 'Goal',
  noGoal: 'No goal',
  progress: '%{focused} of %{target}',
} as const;
