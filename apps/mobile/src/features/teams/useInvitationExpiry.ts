import { countDaysBetween } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { Invitation } from '@longarc/core/rows/team';
import { getInvitationStatus } from '@longarc/core/teams/invitations';

import { useDependencies } from '@/state/AppContext';
import { useToday } from '@/state/TodayContext';

/** Returns the invitation's current status, and the calendar days from today to its expiry. */
export function useInvitationExpiry(invitation: Pick<Invitation, 'status' | 'expiresAt'>) {
  const { clock } = useDependencies();
  const { today, timeZone } = useToday();
  return {
    status: getInvitationStatus(invitation, clock.now()),
    remainingDayCount: countDaysBetween(today, getZonedDate(invitation.expiresAt, timeZone)),
  };
}
