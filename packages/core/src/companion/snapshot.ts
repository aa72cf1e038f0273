import { z } from 'zod';

import { allowNull, dateSchema, idSchema } from '../rows/fields';
import { focusSessionSchema } from '../rows/focusSession';
import { habitSchema } from '../rows/habit';
import { presetSchema } from '../rows/preset';

// CompanionSnapshot.swift declares the same shapes. Instants are epoch milliseconds.

export const SNAPSHOT_VERSION = 1;

/** The name of a life area colour. */
const colorSchema = allowNull(z.string());

/** What a session starts with, and what a surface shows for it before the app has seen it. */
export const companionSetupSchema = focusSessionSchema
  .pick({ plannedMin: true, presetId: true, taskId: true, goalId: true, resolvedGoalId: true })
  .extend({ name: z.string() });

const sessionSchema = z.object({
  id: idSchema,
  setup: companionSetupSchema,
  state: z.enum(['running', 'paused']),
  startedAtMs: z.int(),
  pausedAtMs: allowNull(z.int()),
  pausedTotalSec: z.int(),
  stateChangedAtMs: z.int(),
});

const goalSchema = z.object({
  id: idSchema,
  title: z.string(),
  color: colorSchema,
  targetMin: z.int(),
  /** Excludes the active session. */
  focusedSec: z.int(),
});

const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  color: colorSchema,
  completedAtMs: allowNull(z.int()),
  setup: companionSetupSchema,
});

const habitDaySchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: habitSchema.shape.kind,
  /** What a tap does: switch between 0 and 1, add one, or ask for a number. */
  input: z.enum(['toggle', 'increment', 'number']),
  unit: allowNull(z.string()),
  target: z.number(),
  value: z.number(),
  isMet: z.boolean(),
  isHealthLinked: z.boolean(),
});

const daySchema = z.object({
  date: dateSchema,
  /** The bounds of `date` in the profile's time zone. `endsAtMs` is excluded. */
  startsAtMs: z.int(),
  endsAtMs: z.int(),
  /** Excludes the active session. */
  focusedSec: z.int(),
  /** Open tasks in the order of Today, then completed ones. */
  tasks: z.array(taskSchema),
  /** The number of open tasks that did not fit in `tasks`. */
  omittedTaskCount: z.int(),
  /** The habits that are scheduled and not skipped. */
  habits: z.array(habitDaySchema),
});

/** Everything that the watch, the widgets and the session notifications show. */
export const companionSnapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  userId: idSchema,
  session: allowNull(sessionSchema),
  /** The latest ended sessions, so that a surface does not replay a queued start of one. */
  endedSessionIds: z.array(idSchema),
  /** What a plain Start button starts. */
  defaultSetup: allowNull(companionSetupSchema),
  presets: z.array(
    z.object({ id: idSchema, kind: presetSchema.shape.kind, setup: companionSetupSchema }),
  ),
  savedStarts: z.array(
    z.object({ id: idSchema, label: z.string(), color: colorSchema, setup: companionSetupSchema }),
  ),
  /** The goals that the setups in this snapshot count toward. */
  goals: z.array(goalSchema),
  /** Today and the next two days. */
  days: z.array(daySchema),
});

export type CompanionSnapshot = z.output<typeof companionSnapshotSchema>;
export type CompanionSetup = z.output<typeof companionSetupSchema>;
export type CompanionSession = z.output<typeof sessionSchema>;
export type CompanionGoal = z.output<typeof goalSchema>;
export type CompanionDay = z.output<typeof daySchema>;
export type CompanionTask = z.output<typeof taskSchema>;
export type CompanionHabit = z.output<typeof habitDaySchema>;

/** Returns the day that contains `now`, or null when `snapshot` is out of date. */
export function findSnapshotDay(snapshot: CompanionSnapshot, now: Date): CompanionDay | null {
  return snapshot.days.find(({ endsAtMs }) => now.getTime() < endsAtMs) ?? null;
}

/** Returns the goal that the active session counts toward. */
export function findSessionGoal({ session, goals }: CompanionSnapshot): CompanionGoal | null {
  return goals.find(({ id }) => id === session?.setup.resolvedGoalId) ?? null;
}
