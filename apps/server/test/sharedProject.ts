import assert from 'node:assert/strict';

import { buildProject, buildTask } from '@longarc/core/test/builders';

import { verifyEmail } from './verifyEmail';

export async function createTeam(api, name = 'Studio North') {
  const owner = await api.signUp({ displayName: 'Sam' });
  const { body } = await owner.request('POST', '/teams', { name });
  return { owner, team: body.team };
}

export function sendInvitation({ owner, team }, email) {
  return owner.request('POST', `/teams/${team.id}/invitations`, { email });
}

/** Creates a user with a confirmed address and a pending invitation to the team of `fixture`. */
export async function createInvitee(api, fixture) {
  const invitee = await api.signUp();
  await verifyEmail(api, invitee);
  const { body } = await sendInvitation(fixture, invitee.profile.email);
  return { invitee, invitation: body.invitation };
}

/** Creates a user who joins the team of `fixture` a second after its latest member. */
export async function createMember(api, fixture) {
  const { invitee, invitation } = await createInvitee(api, fixture);
  api.clock.advanceSeconds(1);
  const reply = await invitee.request('POST', `/invitations/${invitation.id}/accept`);
  assert.equal(reply.status, 204, JSON.stringify(reply.body));
  return invitee;
}

/** Creates a team of two new users, with one project and one task that the owner created. */
export async function createSharedProject(api) {
  const { owner, team } = await createTeam(api);
  const member = await createMember(api, { owner, team });
  const project = buildProject({ teamId: team.id });
  const task = buildTask({ projectId: project.id });
  await owner.push([
    { table: 'project', row: project },
    { table: 'task', row: task },
  ]);
  return { owner, member, team, project, task };
}

export function removeMember(caller, team, member) {
  return caller.request('DELETE', `/teams/${team.id}/members/${member.id}`);
}

export async function readInboxItems(user) {
  return (await user.request('GET', '/inbox')).body.items;
}
