import { randomUUID } from 'node:crypto';

import type { AuthReply, SignUpRequest } from '@longarc/core/api/auth';
import { LIMITS } from '@longarc/core/limits';
import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import { profileSchema, type Profile } from '@longarc/core/rows/profile';
import { hash } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../../httpError';
import { runSyncTransaction, type SyncTransaction } from '../sync/syncTransaction';
import { deliverEarlierInvitations } from '../teams/invitations';
import { createSignIn } from './tokens';

export async function signUp(server: FastifyInstance, request: SignUpRequest): Promise<AuthReply> {
  const passwordHash = await hash(request.password);
  const profile = buildProfile(request, server.clock.now());

  await runSyncTransaction(server, profile.id, async (transaction) => {
    const { db } = transaction;
    await db.user.create({ data: { id: profile.id, passwordHash } });
    const { count: insertedCount } = await db.profile.createMany({
      data: profile,
      skipDuplicates: true,
    });
    if (insertedCount === 0) {
      throw new HttpError(
        409,
        'email_taken',
        'This address already has an account. Sign in instead.',
      );
    }
    transaction.logChange([profile.id], 'profile', profile.id);
    await createBuiltInPresets(transaction);
    await deliverEarlierInvitations(transaction, profile.email);
  });
  return { ...(await createSignIn(server, profile.id)), profile };
}

function buildProfile(request: SignUpRequest, now: Date): Profile {
  return profileSchema.parse({
    id: randomUUID(),
    email: request.email,
    displayName: request.displayName ?? deriveDisplayName(request.email),
    ageConfirmed: true,
    country: request.country,
    mode: 'basic',
    timezone: request.timezone ?? 'UTC',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
}

/** Capitalizes the words of the local part: maya.okafor+uni@example.com gives "Maya Okafor". */
function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  const words = localPart.replace(/\+.*/, '').match(/[^._]+/g) ?? [localPart];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, LIMITS.nameLength);
}

async function createBuiltInPresets({ db, userId, now, logChange }: SyncTransaction) {
  const presets = BUILT_IN_PRESETS.map((preset) => ({
    ...preset,
    id: randomUUID(),
    ownerId: userId,
    builtIn: true,
    updatedAt: now,
  }));
  for (const preset of presets) logChange([userId], 'preset', preset.id);
  await db.preset.createMany({ data: presets });
}
