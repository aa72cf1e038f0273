export const history = {
  timeRange: '%{start}–%{end}',
  seconds: '%{seconds} s',
  notCounted: 'Not counted',
  overlaps: 'Overlaps another',
  autoFinished: 'Finished for you',
  longOvertime: 'Ran long',
} as const;
