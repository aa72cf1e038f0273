export const habits = {
  status: {
    skipped: 'Skipped',
  },
  progress: {
    build: { ticked: 'Done', unticked: 'Not done', open: 'Not done yet' },
    reduce: { ticked: 'Slipped', unticked: 'No slip', open: 'None so far' },
    towardTarget: '%{value} of %{target}',
    againstLimit: { one: '1 logged · limit %{limit}', other: '%{amount} · limit %{limit}' },
    fromHealth: 'from Health',
  },
} as const;
