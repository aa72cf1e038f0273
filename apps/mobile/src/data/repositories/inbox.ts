import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { InboxItem } from '@longarc/core/rows/inboxItem';
import { and, desc, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { ReadContext, Transaction } from '../db/localStore';
import { inboxItems, projects, tasks, teamMembers } from '../db/syncedTables';
import { updateRows } from './rows';
import { planTasks } from './tasks';
import { hasTaskStatus } from './taskSummaries';

/** Its `refId` is the id of the task. It counts as `read` once the task is planned, on any screen. */
export interface AssignmentNotice extends InboxItem {
  taskTitle: string;
  dueDate: CalendarDate | null;
  plannedDate: CalendarDate | null;
  projectName: string | null;
  senderName: string | null;
}

const IS_INVITATION = and(eq(inboxItems.deleted, false), eq(inboxItems.kind, 'invitation'));

/** A notice stays in the Inbox for as long as its task is open and assigned to the user. */
function isCurrentAssignment({ db, userId }: ReadContext, taskCondition?: SQL) {
  const openTaskIds = db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.assigneeId, userId), hasTaskStatus('open'), taskCondition));
  return and(
    eq(inboxItems.deleted, false),
    eq(inboxItems.kind, 'assignment'),
    inArray(inboxItems.refId, openTaskIds),
  );
}

export function listInvitationItems({ db }: ReadContext): Promise<InboxItem[]> {
  return db
    .select()
    .from(inboxItems)
    .where(IS_INVITATION)
    .orderBy(desc(inboxItems.createdAt), inboxItems.id);
}

export function listAssignmentNotices(
  context: ReadContext,
  limit: number,
): Promise<AssignmentNotice[]> {
  return context.db
    .select({
      ...getTableColumns(inboxItems),
      read: sql`${inboxItems.read} OR ${tasks.plannedDate} IS NOT NULL`.mapWith(Boolean),
      taskTitle: tasks.title,
      dueDate: tasks.dueDate,
      plannedDate: tasks.plannedDate,
      projectName: projects.name,
      senderName: teamMembers.displayName,
    })
    .from(inboxItems)
    .innerJoin(tasks, eq(tasks.id, inboxItems.refId))
    .leftJoin(projects, eq(projects.id, tasks.projectId))
    .leftJoin(
      teamMembers,
      and(eq(teamMembers.userId, tasks.assignedById), eq(teamMembers.teamId, projects.teamId)),
    )
    .where(isCurrentAssignment(context))
    .orderBy(desc(inboxItems.createdAt), tasks.title, inboxItems.id)
    .limit(limit);
}

/** Counts the unread items among those that the Inbox shows. */
export async function countUnreadItems(context: ReadContext): Promise<number> {
  const isUnplannedAssignment = isCurrentAssignment(context, isNull(tasks.plannedDate));
  return context.db.$count(
    inboxItems,
    and(eq(inboxItems.read, false), or(IS_INVITATION, isUnplannedAssignment)),
  );
}

export async function markItemRead(transaction: Transaction, itemId: string): Promise<void> {
  await updateRows(transaction, 'inboxItem', [itemId], { read: true });
}

export async function planAssignedTask(
  transaction: Transaction,
  { notice, plannedDate }: { notice: InboxItem; plannedDate: CalendarDate },
): Promise<void> {
  await planTasks(transaction, { ids: [notice.refId], plannedDate });
  await markItemRead(transaction, notice.id);
}

export async function markAllItemsRead(transaction: Transaction): Promise<void> {
  const unreadItems = await transaction.db
    .select({ id: inboxItems.id })
    .from(inboxItems)
    .where(and(eq(inboxItems.read, false), eq(inboxItems.deleted, false)));
  await updateRows(
    transaction,
    'inboxItem',
    unreadItems.map(({ id }) => id),
    { read: true },
  );
}
