import type { Task } from '@longarc/core/rows/task';
import { parseQuickAdd } from '@longarc/core/tasks/quickAdd';
import type { MentionTarget } from '@longarc/core/tasks/quickAddTokens';

import { useProjects } from '@/queries/projects';
import { useMentionTargets } from '@/queries/tasks';
import { useTeamMembers } from '@/queries/teams';
import { useToday } from '@/state/TodayContext';

/** Parses `text`. Once the task's project is a shared one, `@name` can also name a member. */
export function useParsedTask(
  text: string,
  literalTexts: string[],
  defaultProjectId?: Task['projectId'],
) {
  const { today } = useToday();
  const { data: ownTargets = [] } = useMentionTargets();
  const { data: projects = [] } = useProjects();
  const parseText = (mentionTargets: MentionTarget[]) =>
    parseQuickAdd(text, { today, mentionTargets, literalTexts });

  const projectId = parseText(ownTargets).values.projectId ?? defaultProjectId;
  const teamId = projects.find(({ id }) => id === projectId)?.teamId ?? null;
  const { data: members = [] } = useTeamMembers(teamId);
  const memberTargets = members.map(({ userId, displayName }): MentionTarget => ({
    field: 'assigneeId',
    id: userId,
    name: displayName,
  }));
  const mentionTargets = [...ownTargets, ...memberTargets];
  return { ...parseText(mentionTargets), mentionTargets, isShared: teamId !== null };
}
