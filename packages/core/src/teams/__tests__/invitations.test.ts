import { expect, it } from 'vitest';

import { getInvitationStatus } from '../invitations';

const expiresAt = '2027-01-28T09:00:00.000Z';

it.each([
  ['pending', '2027-01-28T08:59:59.999Z', 'pending'],
  ['pending', '2027-01-28T09:00:00.000Z', 'expired'],
  ['accepted', '2027-02-01T00:00:00.000Z', 'accepted'],
])('reads a stored %s at %s as %s', (status, now, expectedStatus) => {
  expect(getInvitationStatus({ status, expiresAt }, new Date(now))).toBe(expectedStatus);
});
