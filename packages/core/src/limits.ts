/** Size limits that forms, the local store and the server all enforce. */
export const LIMITS = {
  taskTitleLength: 200,
  lifeAreaNameLength: 40,
  nameLength: 100,
  longTextLength: 50_000,
  tagCount: 30,
  tagLength: 40,
  presetMin: 180,
  plannedMin: 1_440,
  estimateMin: 60_000,
  goalTargetMin: 6_000_000,
  habitValue: 1_000_000_000,
  teamMemberCount: 200,
  invitationsPerDay: 50,
  pushChangeCount: 500,
  pushByteCount: 5 * 1024 * 1024,
} as const;
