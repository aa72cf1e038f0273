import type { Row, SyncedTable } from '@longarc/core/sync/tables';
import { and, eq, gt, lte, sql, type SQLWrapper } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { selectStoredRows } from '../db/storedRows';
import {
  focusSessions,
  goals,
  habitLogs,
  habits,
  lifeAreas,
  presets,
  projects,
  SYNCED_TABLES,
  tasks,
} from '../db/syncedTables';
import { EFFECTIVE_LIFE_AREA_ID, IS_SESSION_GOAL, IS_TASK_GOAL } from './joins';
import { IS_ENDED_SESSION } from './sessionSummaries';

// Each function reads the page that follows `lastRow`, or the first page without one.

const PAGE_ROW_COUNT = 500;

function isAfter(columns: [SQLWrapper, SQLWrapper], values: [string, string]) {
  return sql`${columns} > ${values}`;
}

export function readTablePage(
  context: ReadContext,
  table: SyncedTable,
  lastRow?: { id: string },
): Promise<Row[]> {
  return selectStoredRows(
    context,
    table,
    gt(SYNCED_TABLES[table].id, lastRow?.id ?? ''),
    PAGE_ROW_COUNT,
  );
}

export function readSessionPage({ db }: ReadContext, lastRow?: { id: string; startedAt: string }) {
  const isRemaining = and(
    IS_ENDED_SESSION,
    lastRow &&
      isAfter([focusSessions.startedAt, focusSessions.id], [lastRow.startedAt, lastRow.id]),
  );
  // Without this upper bound, SQLite would join and sort every remaining session for each page.
  const pageStartTimes = db
    .select({ startedAt: focusSessions.startedAt })
    .from(focusSessions)
    .where(isRemaining)
    .orderBy(focusSessions.startedAt)
    .limit(PAGE_ROW_COUNT);
  const pageEnd = sql`(SELECT max(startedAt) FROM ${pageStartTimes})`;
  return db
    .select({
      id: focusSessions.id,
      startedAt: focusSessions.startedAt,
      endedAt: focusSessions.endedAt,
      state: focusSessions.state,
      plannedMin: focusSessions.plannedMin,
      focusedSec: focusSessions.focusedSec,
      pausedSec: focusSessions.pausedTotalSec,
      task: tasks.title,
      goal: goals.title,
      lifeArea: lifeAreas.name,
      project: projects.name,
      preset: presets.name,
      energy: focusSessions.energy,
      note: focusSessions.note,
      source: focusSessions.source,
    })
    .from(focusSessions)
    .leftJoin(tasks, eq(tasks.id, focusSessions.taskId))
    .leftJoin(goals, IS_SESSION_GOAL)
    .leftJoin(projects, eq(projects.id, tasks.projectId))
    .leftJoin(presets, eq(presets.id, focusSessions.presetId))
    .leftJoin(lifeAreas, eq(lifeAreas.id, EFFECTIVE_LIFE_AREA_ID))
    .where(and(isRemaining, lte(focusSessions.startedAt, pageEnd)))
    .orderBy(focusSessions.startedAt, focusSessions.id)
    .limit(PAGE_ROW_COUNT);
}

export function readTaskPage({ db }: ReadContext, lastRow?: { id: string }) {
  // With `deleted = 0` SQLite would use an index on that column, and sort every task for each page.
  const isNotDeleted = sql`NOT ${tasks.deleted}`;
  return db
    .select({
      id: tasks.id,
      title: tasks.title,
      status: tasks.status,
      dueDate: tasks.dueDate,
      plannedDate: tasks.plannedDate,
      completedAt: tasks.completedAt,
      estimateMin: tasks.estimateMin,
      goal: goals.title,
      lifeArea: lifeAreas.name,
      project: projects.name,
      tags: tasks.tags,
      notes: tasks.notes,
    })
    .from(tasks)
    .leftJoin(goals, IS_TASK_GOAL)
    .leftJoin(projects, eq(projects.id, tasks.projectId))
    .leftJoin(lifeAreas, eq(lifeAreas.id, EFFECTIVE_LIFE_AREA_ID))
    .where(and(isNotDeleted, lastRow && gt(tasks.id, lastRow.id)))
    .orderBy(tasks.id)
    .limit(PAGE_ROW_COUNT);
}

export function readHabitLogPage({ db }: ReadContext, lastRow?: { id: string; date: string }) {
  return db
    .select({
      id: habitLogs.id,
      date: habitLogs.date,
      habit: habits.name,
      kind: habits.kind,
      value: habitLogs.value,
      unit: habits.unit,
      skipped: habitLogs.skipped,
      source: habitLogs.source,
    })
    .from(habitLogs)
    .innerJoin(habits, eq(habits.id, habitLogs.habitId))
    .where(
      and(
        eq(habitLogs.deleted, false),
        eq(habits.deleted, false),
        lastRow && isAfter([habitLogs.date, habitLogs.id], [lastRow.date, lastRow.id]),
      ),
    )
    .orderBy(habitLogs.date, habitLogs.id)
    .limit(PAGE_ROW_COUNT);
}
