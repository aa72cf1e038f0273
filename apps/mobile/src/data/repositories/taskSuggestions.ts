import type { MentionTarget } from '@longarc/core/tasks/quickAddTokens';
import { removeDuplicateNames } from '@longarc/core/text/names';
import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { goals, projects, tasks } from '../db/syncedTables';
import { hasTaskStatus } from './taskSummaries';

const RECENT_COMPLETED_TASK_COUNT = 500;

/** Lists the active goals and unarchived projects, which quick add recognizes after `@`. */
export function listMentionTargets({ db }: ReadContext): Promise<MentionTarget[]> {
  return db
    .select({ field: sql<MentionTarget['field']>`'goalId'`, id: goals.id, name: goals.title })
    .from(goals)
    .where(and(eq(goals.deleted, false), eq(goals.status, 'active')))
    .unionAll(
      db
        .select({
          field: sql<MentionTarget['field']>`'projectId'`,
          id: projects.id,
          name: projects.name,
        })
        .from(projects)
        .where(and(eq(projects.deleted, false), eq(projects.archived, false))),
    );
}

/** Lists the tags of the open and the recently completed tasks, the most used first. */
export async function listRecentTags(context: ReadContext): Promise<string[]> {
  const selectTags = () => context.db.select({ tags: tasks.tags }).from(tasks);
  const recentlyCompletedTasks = selectTags()
    .where(hasTaskStatus('done'))
    .orderBy(desc(tasks.completedAt))
    .limit(RECENT_COMPLETED_TASK_COUNT);
  return removeDuplicateNames([
    ...(await listTagSpellings(context, selectTags().where(hasTaskStatus('open')))),
    ...(await listTagSpellings(context, recentlyCompletedTasks)),
  ]);
}

/** Lists the distinct values in the `tags` column of `taskQuery`, the most used first. */
async function listTagSpellings({ db }: ReadContext, taskQuery: SQLWrapper): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT value FROM ${taskQuery} AS tagged, json_each(tagged.tags)
    GROUP BY value ORDER BY count(*) DESC, value`);
  return rows.map(([tag]) => tag);
}
