export const focus = { title: 'Focus', startOnTask: 'Start focus on %{title}' } as const;
