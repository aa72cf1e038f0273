import { randomUUID } from 'node:crypto';

import { buildProject, buildTask } from '@longarc/core/test/builders';

/** Creates a team of two new users, with one project and one task that the owner created. */
export async function createSharedProject(api) {
  const owner = await api.signUp();
  const member = await api.signUp();
  const now = api.clock.now();
  const buildMembership = (user, role) => ({
    id: randomUUID(),
    userId: user.id,
    role,
    displayName: user.profile.displayName,
    joinedAt: now,
    updatedAt: now,
  });
  const team = await api.server.prisma.team.create({
    data: {
      id: randomUUID(),
      ownerId: owner.id,
      name: 'Studio North',
      createdAt: now,
      updatedAt: now,
      teamMembers: { create: [buildMembership(owner, 'owner'), buildMembership(member, 'member')] },
    },
  });

  const project = buildProject({ teamId: team.id });
  const task = buildTask({ projectId: project.id });
  await owner.push([
    { table: 'project', row: project },
    { table: 'task', row: task },
  ]);
  return { owner, member, team, project, task };
}
