import fc from 'fast-check';

const HOUR_MS = 3_600_000;

/** The relative frequency of each kind of step. */
const ACTION_WEIGHTS = {
  sync: 16,
  restart: 2,
  repeatLastPush: 1,
  toggleMembership: 2,
  createTask: 2,
  renameTask: 5,
  editTaskNotes: 3,
  planTask: 2,
  toggleTaskStatus: 2,
  toggleTaskDeleted: 2,
  moveTask: 2,
  assignTask: 1,
  createProject: 1,
  toggleProjectDeleted: 1,
  writeJournal: 2,
  logHabit: 2,
  startSession: 3,
  togglePause: 2,
  finishSession: 1,
  editSessionNote: 1,
  toggleSessionDeleted: 1,
  sendWatchCommand: 1,
};

const faultArbitrary = fc.record({
  kind: fc.constantFrom('offline', 'lostRequest', 'lostReply', 'repeatedRequest', 'editInFlight'),
  /** The request of the step that the fault hits. `offline` hits them all. */
  requestIndex: fc.nat(1),
});

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  /** Chooses among the rows on the device, modulo their count. */
  rowIndex: fc.nat(5),
  /** Chooses among the variants of the action, modulo their count. */
  optionIndex: fc.nat(5),
  /** The longest delay outlasts an access token. */
  delaySec: fc.constantFrom(1, 2, 5, 10, 30, 45, 70, 90, 120, 1_000),
  fault: fc.option(faultArbitrary, { freq: 2 }),
});

const clockOffsetArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS);

export const historyArbitrary = fc.record({
  clockOffsetsMs: fc.tuple(clockOffsetArbitrary, clockOffsetArbitrary, clockOffsetArbitrary),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
});
