import { deriveHealthConsentId } from '@longarc/core/sync/derivedIds';
import { syncedTableSchema } from '@longarc/core/sync/tables';
import {
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildLifeArea,
  buildPreset,
  buildProject,
  buildRunningSession,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createInvitee,
  createMember,
  createSharedProject,
  readInboxItems,
  removeMember,
} from '../../../../test/sharedProject';
import { startTestServer } from '../../../../test/testServer';

const api = await startTestServer();

const ROLES = ['owner', 'member', 'removedMember', 'invitee', 'stranger'];

/** The status for each of `ROLES`. The session belongs to the owner. */
const ROUTE_STATUSES = {
  'PATCH /teams/:team': [200, 403, 404, 404, 404],
  'DELETE /teams/:team': [204, 403, 404, 404, 404],
  'POST /teams/:team/invitations': [201, 403, 404, 404, 404],
  'DELETE /teams/:team/members/:owner': [204, 403, 404, 404, 404],
  'DELETE /invitations/:invitation': [204, 403, 404, 404, 404],
  'POST /invitations/:invitation/accept': [404, 404, 404, 204, 404],
  'POST /invitations/:invitation/decline': [404, 404, 404, 204, 404],
  'POST /sessions/:session/pause': [200, 404, 404, 404, 404],
  'POST /sessions/:session/resume': [200, 404, 404, 404, 404],
  'POST /sessions/:session/finish': [200, 404, 404, 404, 404],
};

/** Valid for every route above. */
const REQUEST_BODY = {
  name: 'Studio South',
  email: 'kai@example.com',
  occurredAt: '2027-01-14T09:30:00.000Z',
};

/** Who reads and writes a row that the owner created. Every other table is private. */
const TABLE_ACCESS = {
  team: { readers: ['owner', 'member'], writers: [] },
  teamMember: { readers: ['owner', 'member'], writers: [] },
  invitation: { readers: ['owner'], writers: [] },
  project: { readers: ['owner', 'member'], writers: ['owner', 'member'] },
  task: { readers: ['owner', 'member'], writers: ['owner', 'member'] },
};
const PRIVATE_ACCESS = { readers: ['owner'], writers: ['owner'] };

async function createRoles() {
  const fixture = await createSharedProject(api);
  const removedMember = await createMember(api, fixture);
  await removeMember(fixture.owner, fixture.team, removedMember);
  const session = buildRunningSession({ taskId: fixture.task.id });
  await fixture.owner.pushRow('focusSession', session);
  return {
    ...fixture,
    ...(await createInvitee(api, fixture)),
    removedMember,
    stranger: await api.signUp(),
    session,
  };
}

/** Gives the owner a row in every private table, and a plan for the shared task. */
async function addPrivateRows({ owner, member, project, task }) {
  const lifeArea = buildLifeArea();
  const goal = buildGoal({ lifeAreaId: lifeArea.id });
  const preset = buildPreset();
  const habit = buildHabit();
  const rowsByTable = {
    lifeArea,
    goal,
    preset,
    habit,
    savedStart: buildSavedStart({ presetId: preset.id, taskId: task.id }),
    habitLog: buildHabitLog({ habitId: habit.id }),
    journalEntry: buildJournalEntry(),
    healthConsent: {
      id: deriveHealthConsentId(owner.id, 'steps'),
      metric: 'steps',
      consentedAt: habit.updatedAt,
      updatedAt: habit.updatedAt,
    },
  };
  const plan = { plannedDate: '2027-03-09', goalId: goal.id, lifeAreaId: lifeArea.id };
  await owner.push(Object.entries(rowsByTable).map(([table, row]) => ({ table, row })));
  await owner.pushEdit('task', task, plan);
  await owner.pushEdit('project', project, { lifeAreaId: lifeArea.id });
  await member.pushEdit('task', task, { assigneeId: owner.id });
  return plan;
}

async function filterRoles(fixture, isPermitted) {
  const results = await Promise.all(ROLES.map((role) => isPermitted(fixture[role])));
  return ROLES.filter((_, index) => results[index]);
}

it.each(Object.entries(ROUTE_STATUSES))('answers %s with %j', async (route, expectedStatuses) => {
  const fixture = await createRoles();
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/:(\w+)/g, (_, name) => fixture[name].id);
  // Refused calls go first, because the permitted one changes the fixture.
  const cases = ROLES.map((role, index) => ({ role, status: expectedStatuses[index] })).sort(
    (a, b) => b.status - a.status,
  );

  for (const { role, status } of cases) {
    expect((await fixture[role].request(method, path, REQUEST_BODY)).status, role).toBe(status);
  }
});

describe('with a row in every table', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createRoles();
    await addPrivateRows(fixture);
  });

  describe.each(syncedTableSchema.options)('%s', (table) => {
    const { readers, writers } = TABLE_ACCESS[table] ?? PRIVATE_ACCESS;

    it(`accepts a push from [${writers}] only`, async () => {
      const [row] = await fixture.owner.pullRows(table);

      expect(
        await filterRoles(
          fixture,
          async (user) => (await user.pushEdit(table, row, { deleted: false })).length === 0,
        ),
      ).toEqual(writers);
    });

    it(`is pulled by [${readers}] only`, async () => {
      const [row] = await fixture.owner.pullRows(table);

      expect(await filterRoles(fixture, (user) => user.pullRow(table, row.id))).toEqual(readers);
    });
  });

  it('lets only members add a project to the team', async () => {
    const canAddProject = async (user) =>
      (await user.pushRow('project', buildProject({ teamId: fixture.team.id }))).length === 0;

    expect(await filterRoles(fixture, canAddProject)).toEqual(['owner', 'member']);
  });

  it('lets only members add a task to a shared project', async () => {
    const canAddTask = async (user) =>
      (await user.pushRow('task', buildTask({ projectId: fixture.project.id }))).length === 0;

    expect(await filterRoles(fixture, canAddTask)).toEqual(['owner', 'member']);
  });

  it('lists the invitation in GET /inbox for the invitee only', async () => {
    const hasInvitation = async (user) =>
      (await readInboxItems(user)).some(({ refId }) => refId === fixture.invitation.id);

    expect(await filterRoles(fixture, hasInvitation)).toEqual(['invitee']);
  });
});

it.each(['plannedDate', 'goalId', 'lifeAreaId'])(
  'sends the owner’s %s to nobody else',
  async (field) => {
    const fixture = await createRoles();
    const ownerPlan = await addPrivateRows(fixture);

    async function receivesValue(user) {
      const replies = await Promise.all(
        ['/sync/pull', '/inbox', '/sessions/active'].map((path) => user.request('GET', path)),
      );
      return JSON.stringify(replies).includes(ownerPlan[field]);
    }

    expect(await filterRoles(fixture, receivesValue)).toEqual(['owner']);
  },
);
