import type { MemberSummary } from '@/data/repositories/teams';
import { translate } from '@/i18n/translate';

export function formatMemberName(
  { userId, displayName }: MemberSummary,
  ownUserId: string,
): string {
  return userId === ownUserId ? translate('teams.ownName', { name: displayName }) : displayName;
}

export function formatWorkload({ openTaskCount }: MemberSummary): string | undefined {
  return openTaskCount > 0 ? translate('teams.openTaskCount', { count: openTaskCount }) : undefined;
}
