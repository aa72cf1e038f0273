import type { ChangePasswordRequest } from '@longarc/core/api/account';
import { hash } from '@node-rs/argon2';
import type { FastifyInstance } from 'fastify';

import type { Caller } from '../../plugins/authentication';
import { verifyCurrentPassword } from './currentPassword';
import { notifyDevices } from './notifyDevices';

/** Sets the password, and revokes every sign-in except the caller's and its companions. */
export async function changePassword(
  server: FastifyInstance,
  { userId, signInId }: Caller,
  { currentPassword, password }: ChangePasswordRequest,
): Promise<void> {
  await verifyCurrentPassword(server, userId, currentPassword);
  const passwordHash = await hash(password);
  await server.prisma.$transaction(async (db) => {
    await db.user.update({ where: { id: userId }, data: { passwordHash } });
    await db.signIn.deleteMany({ where: { userId, parentId: null, id: { not: signInId } } });
    await db.mailedCode.deleteMany({ where: { userId, purpose: 'passwordReset' } });
    await notifyDevices(db, userId);
  });
}
