import { randomUUID } from 'node:crypto';

import { buildProject, buildTask, TEST_USER_ID } from '@longarc/core/test/builders';
import { TEST_NOW } from '@longarc/core/test/testClock';
import { createErrorReply } from '@test/inMemoryServer';
import { receiveRow, renderRoutes, renderScreen } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { fillField, pressButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';

import { InboxButton } from '../../inbox/InboxButton';
import { InboxScreen } from '../../inbox/InboxScreen';
import { ProjectsView } from '../../projects/ProjectsView';
import { TeamScreen } from '../TeamScreen';

const buildRow = (values) => ({
  id: randomUUID(),
  createdAt: TEST_NOW,
  updatedAt: TEST_NOW,
  ...values,
});

const team = buildRow({ ownerId: TEST_USER_ID, name: 'Studio North' });
const teammate = buildRow({
  teamId: team.id,
  userId: randomUUID(),
  role: 'member',
  displayName: 'Noor',
  joinedAt: TEST_NOW,
});
const project = buildProject({ teamId: team.id });
const task = buildTask({
  projectId: project.id,
  assigneeId: TEST_USER_ID,
  assignedById: teammate.userId,
});
const notice = buildRow({ userId: TEST_USER_ID, kind: 'assignment', refId: task.id, read: false });
const invitation = buildRow({
  teamId: team.id,
  email: 'kai@example.com',
  invitedBy: TEST_USER_ID,
  status: 'pending',
  expiresAt: '2027-01-28T09:00:00.000Z',
});
const rows = {
  team: [team],
  teamMember: [teammate],
  project: [project],
  task: [task],
  inboxItem: [notice],
};
const INVITATION_ROUTE = `POST /teams/${team.id}/invitations`;

async function renderTeam(mode = 'advanced') {
  const app = await createSignedInApp({ rows, profile: { mode } });
  await renderRoutes(app, { 'team/[id]': TeamScreen }, `/team/${team.id}`);
  return app;
}

async function submitInvitation() {
  await pressButton('Invite by e-mail');
  await fillField('E-mail', invitation.email);
  await pressButton('Send invitation');
}

describe('inviting', () => {
  it('shows the server’s message on 403, without a retry', async () => {
    const { server } = await renderTeam();
    server.routes[INVITATION_ROUTE] = jest.fn(() =>
      createErrorReply(403, 'forbidden', 'Only the owner can invite.'),
    );

    await submitInvitation();

    expect(await screen.findByText('Only the owner can invite.')).toBeOnTheScreen();
    expect(server.routes[INVITATION_ROUTE]).toHaveBeenCalledTimes(1);
  });

  it('retries after a server fault', async () => {
    const { server } = await renderTeam();
    server.routes[INVITATION_ROUTE] = jest
      .fn(() => ({ status: 201, body: { invitation, isMailSent: true } }))
      .mockReturnValueOnce(createErrorReply(500, 'server_error'));

    await submitInvitation();

    expect(await screen.findByText('Invitation sent to kai@example.com')).toBeOnTheScreen();
  });

  it('reports a mail failure', async () => {
    const { server } = await renderTeam();
    server.routes[INVITATION_ROUTE] = () => ({
      status: 201,
      body: { invitation, isMailSent: false },
    });

    await submitInvitation();

    expect(await screen.findByText(/The e-mail couldn’t be sent/)).toBeOnTheScreen();
  });

  it('keeps the address when the device is offline', async () => {
    const app = await createSignedInApp({ rows });
    app.dependencies.network.setConnected(false);
    await renderRoutes(app, { 'team/[id]': TeamScreen }, `/team/${team.id}`);

    await submitInvitation();

    expect(await screen.findByText(/can’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(invitation.email);
  });
});

describe('in Basic mode', () => {
  it('offers no new project on a team that a link opened', async () => {
    await renderTeam('basic');

    await screen.findByText(project.name);

    expect(screen.queryByText('New project')).toBeNull();
  });

  it('shows no Shared or Teams tab', async () => {
    await renderScreen(await createSignedInApp({ rows }), ProjectsView);

    await screen.findByText('Add a project');

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});

describe('the Inbox', () => {
  it('plans an assigned task while offline', async () => {
    const app = await createSignedInApp({ rows });
    app.dependencies.network.setConnected(false);
    await renderScreen(app, InboxScreen);
    await screen.findByText('Noor · Website relaunch · just now');

    await pressButton('Plan for today');

    expect(await screen.findByText('Planned for today')).toBeOnTheScreen();
  });

  it('offers to plan a task again after its planned day', async () => {
    const missedTask = { ...task, plannedDate: '2027-01-13' };

    await renderScreen(
      await createSignedInApp({ rows: { ...rows, task: [missedTask] } }),
      InboxScreen,
    );

    expect(await screen.findByText('Plan for today')).toBeOnTheScreen();
  });

  it('clears the badge with Mark all read', async () => {
    await renderRoutes(await createSignedInApp({ rows }), {
      index: InboxButton,
      inbox: InboxScreen,
    });
    await pressButton('Inbox, 1 unread');

    await pressButton('Mark all read');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });

  it('stops counting a notice whose task was deleted', async () => {
    const app = await createSignedInApp({ rows });
    await renderScreen(app, InboxButton);
    await screen.findByRole('button', { name: 'Inbox, 1 unread' });

    await receiveRow(app, 'task', { ...task, deleted: true });

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });
});
