import type { MentionTarget } from '@longarc/core/tasks/quickAddTokens';
import { and, eq, sql } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { goals, projects } from '../db/syncedTables';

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
