import type { Row } from '@longarc/core/sync/tables';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// There are no foreign keys, because a pulled page may hold a child before its parent.

const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: createBooleanColumn(),
};

const ownedColumns = { ...syncedColumns, ownerId: text().notNull() };

export const profiles = sqliteTable('profile', {
  ...syncedColumns,
  email: text().notNull(),
  displayName: text().notNull(),
  ageConfirmed: createBooleanColumn(),
  country: text().notNull(),
  mode: text().$type<Row<'profile'>['mode']>().notNull(),
  timezone: text().notNull(),
  createdAt: text().notNull(),
  emailVerified: createBooleanColumn(),
  dailyTargetMin: integer().notNull(),
  habitRemindersEnabled: createBooleanColumn(),
  weeklyReminderEnabled: createBooleanColumn(),
  weeklyReminderWeekday: integer().notNull(),
  weeklyReminderTime: text().notNull(),
});

export const teams = sqliteTable('team', {
  ...ownedColumns,
  name: text().notNull(),
  createdAt: text().notNull(),
});

export const teamMembers = sqliteTable(
  'teamMember',
  {
    ...syncedColumns,
    teamId: text().notNull(),
    userId: text().notNull(),
    role: text().$type<Row<'teamMember'>['role']>().notNull(),
    joinedAt: text().notNull(),
    displayName: text().notNull(),
  },
  (table) => [index('teamMember_user').on(table.userId, table.teamId)],
);

export const invitations = sqliteTable('invitation', {
  ...syncedColumns,
  teamId: text().notNull(),
  email: text().notNull(),
  invitedBy: text().notNull(),
  status: text().$type<Row<'invitation'>['status']>().notNull(),
  createdAt: text().notNull(),
  expiresAt: text().notNull(),
});

export const lifeAreas = sqliteTable('lifeArea', {
  ...ownedColumns,
  name: text().notNull(),
  color: text().notNull(),
  order: integer().notNull(),
  archived: createBooleanColumn(),
});

export const goals = sqliteTable('goal', {
  ...ownedColumns,
  lifeAreaId: text().notNull(),
  title: text().notNull(),
  targetMinutes: integer().notNull(),
  dueDate: text(),
  status: text().$type<Row<'goal'>['status']>().notNull(),
  createdAt: text(),
  achievementOffered: createBooleanColumn(),
});

export const projects = sqliteTable('project', {
  ...ownedColumns,
  teamId: text(),
  name: text().notNull(),
  lifeAreaId: text(),
  archived: createBooleanColumn(),
});

export const tasks = sqliteTable(
  'task',
  {
    ...ownedColumns,
    projectId: text(),
    assigneeId: text(),
    assignedById: text(),
    title: text().notNull(),
    dueDate: text(),
    plannedDate: text(),
    lifeAreaId: text(),
    goalId: text(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    estimateMin: integer(),
    status: text().$type<Row<'task'>['status']>().notNull(),
    order: real().notNull(),
    completedAt: text(),
    repeat: text({ mode: 'json' }).$type<Row<'task'>['repeat']>(),
    seriesId: text(),
    /** `tags` as a JSON array of normalized names. */
    tagKeys: text().notNull(),
    notes: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    // Covers the columns by which the task list is grouped and sorted.
    index('task_planned').on(
      table.deleted,
      table.status,
      table.plannedDate,
      table.dueDate,
      table.assigneeId,
      table.order,
      table.id,
    ),
    // Covers the tag and life area filters, which read every open task.
    index('task_open')
      .on(
        table.deleted,
        table.status,
        table.goalId,
        table.lifeAreaId,
        table.projectId,
        table.tagKeys,
        table.plannedDate,
        table.dueDate,
        table.assigneeId,
        table.order,
        table.id,
      )
      .where(sql`${table.status} = 'open'`),
    index('task_completed').on(table.deleted, table.status, table.completedAt),
    index('task_order').on(table.order),
    // Partial indexes, because many tasks leave these columns null.
    index('task_due')
      .on(table.deleted, table.status, table.dueDate)
      .where(isNotNull(table.dueDate)),
    index('task_assignee')
      .on(table.assigneeId, table.deleted, table.status, table.projectId)
      .where(isNotNull(table.assigneeId)),
    index('task_goal').on(table.goalId, table.deleted, table.status).where(isNotNull(table.goalId)),
    index('task_project')
      .on(table.projectId, table.deleted, table.status, table.completedAt, table.id)
      .where(isNotNull(table.projectId)),
    index('task_series')
      .on(table.seriesId, table.deleted, table.status)
      .where(isNotNull(table.seriesId)),
  ],
);

export const presets = sqliteTable('preset', {
  ...ownedColumns,
  name: text().notNull(),
  durationMin: integer().notNull(),
  kind: text().$type<Row<'preset'>['kind']>().notNull(),
  builtIn: createBooleanColumn(),
});

export const savedStarts = sqliteTable('savedStart', {
  ...ownedColumns,
  presetId: text().notNull(),
  taskId: text(),
  goalId: text(),
  label: text().notNull(),
  order: integer().notNull(),
});

export const focusSessions = sqliteTable(
  'focusSession',
  {
    ...ownedColumns,
    taskId: text(),
    goalId: text(),
    resolvedGoalId: text(),
    presetId: text(),
    plannedMin: integer().notNull(),
    state: text().$type<Row<'focusSession'>['state']>().notNull(),
    startedAt: text().notNull(),
    pausedAt: text(),
    pausedTotalSec: integer().notNull(),
    endedAt: text(),
    focusedSec: integer().notNull(),
    stateChangedAt: text(),
    autoFinished: createBooleanColumn(),
    source: text().$type<Row<'focusSession'>['source']>().notNull(),
    energy: integer(),
    note: text(),
    // Each index ends in focusedSec, so that totals are read from the index alone.
  },
  (table) => [
    index('focusSession_time').on(table.deleted, table.state, table.startedAt, table.focusedSec),
    index('focusSession_goal').on(
      table.resolvedGoalId,
      table.deleted,
      table.state,
      table.startedAt,
      table.focusedSec,
    ),
    index('focusSession_task').on(
      table.taskId,
      table.deleted,
      table.state,
      table.startedAt,
      table.focusedSec,
    ),
  ],
);

export const habits = sqliteTable('habit', {
  ...ownedColumns,
  name: text().notNull(),
  kind: text().$type<Row<'habit'>['kind']>().notNull(),
  type: text().$type<Row<'habit'>['type']>().notNull(),
  target: real().notNull(),
  unit: text(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  reminderTime: text(),
  healthMetric: text().$type<Row<'habit'>['healthMetric']>(),
  archived: createBooleanColumn(),
  startDate: text(),
  pastSchedules: text({ mode: 'json' }).$type<Row<'habit'>['pastSchedules']>().notNull(),
  order: real().notNull(),
});

export const habitLogs = sqliteTable(
  'habitLog',
  {
    ...ownedColumns,
    habitId: text().notNull(),
    date: text().notNull(),
    value: real().notNull(),
    source: text().$type<Row<'habitLog'>['source']>().notNull(),
    skipped: createBooleanColumn(),
  },
  (table) => [
    index('habitLog_habit').on(table.habitId, table.date),
    index('habitLog_date').on(table.date),
  ],
);

export const journalEntries = sqliteTable(
  'journalEntry',
  {
    ...ownedColumns,
    date: text().notNull(),
    type: text().$type<Row<'journalEntry'>['type']>().notNull(),
    energy: integer(),
    progress: integer(),
    text: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('journalEntry_date').on(table.deleted, table.date)],
);

export const healthConsents = sqliteTable('healthConsent', {
  ...syncedColumns,
  userId: text().notNull(),
  metric: text().$type<Row<'healthConsent'>['metric']>().notNull(),
  consentedAt: text().notNull(),
  revokedAt: text(),
});

export const inboxItems = sqliteTable(
  'inboxItem',
  {
    ...syncedColumns,
    userId: text().notNull(),
    kind: text().$type<Row<'inboxItem'>['kind']>().notNull(),
    refId: text().notNull(),
    read: createBooleanColumn(),
    createdAt: text().notNull(),
  },
  (table) => [index('inboxItem_reference').on(table.kind, table.refId)],
);

export const SYNCED_TABLES = {
  profile: profiles,
  team: teams,
  teamMember: teamMembers,
  invitation: invitations,
  lifeArea: lifeAreas,
  goal: goals,
  project: projects,
  task: tasks,
  preset: presets,
  savedStart: savedStarts,
  focusSession: focusSessions,
  habit: habits,
  habitLog: habitLogs,
  journalEntry: journalEntries,
  healthConsent: healthConsents,
  inboxItem: inboxItems,
};
