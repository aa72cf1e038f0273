import { randomUUID } from 'node:crypto';

import { LIMITS } from '@longarc/core/limits';
import { describe, expect, it, vi } from 'vitest';

import {
  createInvitee,
  createSharedProject,
  createTeam,
  readInboxItems,
  removeMember,
  sendInvitation,
} from '../../../../test/sharedProject';
import { startTestServer, TEST_PASSWORD } from '../../../../test/testServer';
import { createTestUser } from '../../../../test/testUser';

const api = await startTestServer();

const DAY_SEC = 24 * 60 * 60;

const createAddress = () => `${randomUUID()}@example.com`;

const sendAnswer = (user, invitation, answer) =>
  user.request('POST', `/invitations/${invitation.id}/${answer}`);

async function createPendingInvitation() {
  const fixture = await createTeam(api);
  return { ...fixture, ...(await createInvitee(api, fixture)) };
}

/** Advances the clock, and returns `user` with an access token that is valid then. */
async function signInAfterDays(user, dayCount) {
  api.clock.advanceSeconds(dayCount * DAY_SEC);
  const reply = await api.request('POST', '/auth/signin', {
    email: user.profile.email,
    password: TEST_PASSWORD,
  });
  return createTestUser(api.server, reply.body);
}

describe('sending', () => {
  it('creates an invitation for the normalized address that lasts 14 days', async () => {
    expect(await sendInvitation(await createTeam(api), ' Kai@Example.com ')).toMatchObject({
      status: 201,
      body: {
        invitation: {
          email: 'kai@example.com',
          status: 'pending',
          expiresAt: '2027-01-28T20:00:00.000Z',
        },
      },
    });
  });

  it('mails the address, with the team’s name on one line', async () => {
    await sendInvitation(await createTeam(api, '<b>Studio</b>\r\nNorth'), 'kai@example.com');

    expect(api.mailer.sentMessages).toMatchObject([
      { to: 'kai@example.com', subject: 'Sam invited you to “<b>Studio</b> North” on Longarc' },
    ]);
  });

  it('keeps the invitation and tells the sender when the mail fails', async () => {
    const fixture = await createTeam(api);
    vi.spyOn(api.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    const { body } = await sendInvitation(fixture, createAddress());

    expect(body.isMailSent).toBe(false);
    expect(await fixture.owner.pullRows('invitation')).toEqual([body.invitation]);
  });

  it('renews a pending invitation instead of creating another', async () => {
    const { owner, team, invitation } = await createPendingInvitation();

    const reply = await sendInvitation(
      { owner: await signInAfterDays(owner, 2), team },
      invitation.email,
    );

    expect(reply).toMatchObject({
      status: 200,
      body: {
        invitation: { id: invitation.id, expiresAt: '2027-01-30T20:00:00.000Z' },
        isMailSent: true,
      },
    });
  });

  it('leaves one Inbox item after a resend', async () => {
    const fixture = await createPendingInvitation();

    await sendInvitation(fixture, fixture.invitation.email);

    expect(await readInboxItems(fixture.invitee)).toHaveLength(1);
  });

  it('replaces an expired invitation', async () => {
    const { team, invitation, ...fixture } = await createPendingInvitation();
    const owner = await signInAfterDays(fixture.owner, 14);

    const { status, body } = await sendInvitation({ owner, team }, invitation.email);

    expect(status).toBe(201);
    expect(await owner.pullRows('invitation')).toEqual([body.invitation]);
  });

  it('refuses the address of a member', async () => {
    const fixture = await createSharedProject(api);

    expect((await sendInvitation(fixture, fixture.member.profile.email)).body.code).toBe(
      'already_member',
    );
  });

  it('names the daily limit once it is reached', async () => {
    const fixture = await createTeam(api);
    for (let index = 0; index < LIMITS.invitationsPerDay; index += 1)
      await sendInvitation(fixture, 'kai@example.com');

    expect(await sendInvitation(fixture, createAddress())).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('50 invitations a day') },
    });
  });

  it('reaches the Inbox of an account that is created later', async () => {
    const email = createAddress();
    const { body } = await sendInvitation(await createTeam(api), email);

    const invitee = await api.signUp({ email });

    expect(await invitee.pullRows('inboxItem')).toMatchObject([
      { kind: 'invitation', refId: body.invitation.id, read: false },
    ]);
  });
});

describe('before the address is confirmed', () => {
  it('hides the team and the sender', async () => {
    const invitee = await api.signUp();

    await sendInvitation(await createTeam(api), invitee.profile.email);

    expect(await readInboxItems(invitee)).toMatchObject([
      { kind: 'invitation', teamName: null, senderName: null },
    ]);
  });

  it.each(['accept', 'decline'])('refuses to %s', async (answer) => {
    const invitee = await api.signUp();
    const { body } = await sendInvitation(await createTeam(api), invitee.profile.email);

    expect(await sendAnswer(invitee, body.invitation, answer)).toMatchObject({
      status: 403,
      body: { code: 'email_unverified' },
    });
  });
});

describe('answering', () => {
  it('shows the team and the sender to a confirmed address', async () => {
    const { invitee } = await createPendingInvitation();

    expect(await readInboxItems(invitee)).toMatchObject([
      { teamName: 'Studio North', senderName: 'Sam', status: 'pending' },
    ]);
  });

  it('adds one membership for two simultaneous accepts', async () => {
    const { owner, invitee, invitation } = await createPendingInvitation();

    const replies = await Promise.all([
      sendAnswer(invitee, invitation, 'accept'),
      sendAnswer(invitee, invitation, 'accept'),
    ]);

    expect(replies).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(await owner.pullRows('teamMember')).toHaveLength(2);
  });

  it.each(['accept', 'decline'])('empties the Inbox on %s', async (answer) => {
    const { invitee, invitation } = await createPendingInvitation();

    await sendAnswer(invitee, invitation, answer);

    expect(await readInboxItems(invitee)).toEqual([]);
  });

  it('refuses to accept a declined invitation', async () => {
    const { invitee, invitation } = await createPendingInvitation();
    await sendAnswer(invitee, invitation, 'decline');

    expect((await sendAnswer(invitee, invitation, 'accept')).status).toBe(409);
  });

  it('refuses to accept a withdrawn invitation', async () => {
    const { owner, invitee, invitation } = await createPendingInvitation();
    await owner.request('DELETE', `/invitations/${invitation.id}`);

    expect((await sendAnswer(invitee, invitation, 'accept')).status).toBe(404);
  });

  it('does not let a removed member rejoin with their old invitation', async () => {
    const { owner, team, invitee, invitation } = await createPendingInvitation();
    await sendAnswer(invitee, invitation, 'accept');
    await removeMember(owner, team, invitee);

    expect((await sendAnswer(invitee, invitation, 'accept')).status).toBe(404);
  });

  it('refuses to join a full team', async () => {
    const { team, invitee, invitation } = await createPendingInvitation();
    const { prisma, clock } = api.server;
    const ids = Array.from({ length: LIMITS.teamMemberCount - 1 }, () => randomUUID());
    const membership = {
      teamId: team.id,
      role: 'member',
      displayName: 'Kai',
      joinedAt: clock.now(),
      updatedAt: clock.now(),
    };
    await prisma.user.createMany({ data: ids.map((id) => ({ id, passwordHash: '' })) });
    await prisma.teamMember.createMany({
      data: ids.map((id) => ({ ...membership, id, userId: id })),
    });

    expect((await sendAnswer(invitee, invitation, 'accept')).body.message).toBe(
      'A team can have at most 200 members.',
    );
  });
});

describe('after 14 days', () => {
  it('shows the invitation as expired', async () => {
    const { invitee } = await createPendingInvitation();

    expect(await readInboxItems(await signInAfterDays(invitee, 14))).toMatchObject([
      { status: 'expired' },
    ]);
  });

  it('refuses to accept it', async () => {
    const { invitee, invitation } = await createPendingInvitation();

    expect(
      (await sendAnswer(await signInAfterDays(invitee, 14), invitation, 'accept')).status,
    ).toBe(410);
  });

  it('lets the invitee dismiss it', async () => {
    const fixture = await createPendingInvitation();
    const invitee = await signInAfterDays(fixture.invitee, 14);

    await sendAnswer(invitee, fixture.invitation, 'decline');

    expect(await readInboxItems(invitee)).toEqual([]);
  });
});
