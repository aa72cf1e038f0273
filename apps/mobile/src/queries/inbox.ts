import { useQuery } from '@tanstack/react-query';

import {
  countUnreadItems,
  listAssignmentNotices,
  listInvitationItems,
  markAllItemsRead,
  markItemRead,
  planAssignedTask,
} from '@/data/repositories/inbox';
import { answerInvitation, fetchInboxInvitations, type InvitationAnswer } from '@/services/teams';
import { useAccount, useSyncStatus } from '@/state/AccountContext';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';
import { useProfile } from './profile';
import { getRetryOptions, useServerMutation } from './serverCalls';

export function useUnreadCount() {
  return useLocalQuery({
    queryKey: ['unreadCount'],
    tables: ['inboxItem', 'task'],
    read: countUnreadItems,
  });
}

export function useInvitationItems() {
  return useLocalQuery({
    queryKey: ['invitationItems'],
    tables: ['inboxItem'],
    read: listInvitationItems,
  });
}

export function useAssignmentNotices() {
  return usePagedLocalQuery({
    queryKey: ['assignmentNotices'],
    tables: ['inboxItem', 'task', 'project', 'teamMember'],
    read: listAssignmentNotices,
  });
}

/** Fetches the team and sender of each invitation, which the server reveals only to a confirmed address. */
export function useInboxInvitations() {
  const account = useAccount();
  const { emailVerified } = useProfile();
  const isOffline = useSyncStatus((status) => status.isOffline);
  return useQuery({
    ...getRetryOptions(account),
    queryKey: ['inboxInvitations'],
    queryFn: () => fetchInboxInvitations(account),
    meta: { tables: ['inboxItem'] },
    enabled: emailVerified && !isOffline,
    staleTime: 0,
  });
}

export function useAnswerInvitation(answer: InvitationAnswer, onSuccess: () => void) {
  return useServerMutation(
    (account, invitationId: string) => answerInvitation(account, invitationId, answer),
    { onSuccess },
  );
}

export function usePlanAssignedTask() {
  return useLocalMutation(planAssignedTask);
}

export function useMarkItemRead() {
  return useLocalMutation(markItemRead);
}

export function useMarkAllItemsRead() {
  return useLocalMutation(markAllItemsRead);
}
