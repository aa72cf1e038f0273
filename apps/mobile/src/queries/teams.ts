import type { InvitationReply } from '@longarc/core/api/teams';

import { findTeamDetail, listTeamMembers, listTeams } from '@/data/repositories/teams';
import {
  createTeam,
  deleteTeam,
  leaveTeam,
  removeMember,
  renameTeam,
  sendInvitation,
  withdrawInvitation,
} from '@/services/teams';

import { useLocalQuery } from './localStore';
import { useServerMutation, type ServerMutationOptions } from './serverCalls';

export function useTeams() {
  return useLocalQuery({
    queryKey: ['teams'],
    tables: ['team', 'teamMember', 'project'],
    read: listTeams,
  });
}

/** A `teamId` of null, as a personal project has, gives no members. */
export function useTeamMembers(teamId: string | null) {
  return useLocalQuery({
    queryKey: ['teamMembers', teamId],
    tables: ['teamMember', 'project', 'task'],
    read: async (context) => (teamId ? listTeamMembers(context, teamId) : []),
  });
}

export function useTeamDetail(teamId: string) {
  return useLocalQuery({
    queryKey: ['teamDetail', teamId],
    tables: ['team', 'teamMember', 'invitation', 'project', 'task', 'lifeArea'],
    read: (context) => findTeamDetail(context, teamId),
  });
}

export function useCreateTeam() {
  return useServerMutation(createTeam, { hasInlineError: true });
}

export function useRenameTeam() {
  return useServerMutation(renameTeam, { hasInlineError: true });
}

export function useDeleteTeam(onSuccess: () => void) {
  return useServerMutation(deleteTeam, { onSuccess });
}

export function useLeaveTeam(onSuccess: () => void) {
  return useServerMutation(leaveTeam, { onSuccess });
}

export function useRemoveMember(onSuccess: () => void) {
  return useServerMutation(removeMember, { onSuccess });
}

export function useSendInvitation(options: ServerMutationOptions<InvitationReply>) {
  return useServerMutation(sendInvitation, options);
}

export function useWithdrawInvitation(onSuccess: () => void) {
  return useServerMutation(withdrawInvitation, { onSuccess });
}
