import { randomUUID } from 'node:crypto';

import { Prisma } from '../src/generated/client';

/** Copies every table of the test server `api`. Returns a function that restores them with a new epoch. */
export async function backUpDatabase({ server: { prisma } }) {
  const schema = `"backup_${randomUUID()}"`;
  const tables = Object.values(Prisma.ModelName).map((name) => `"${name}"`);
  await prisma.$executeRawUnsafe(`CREATE SCHEMA ${schema}`);
  for (const table of tables) {
    await prisma.$executeRawUnsafe(`CREATE TABLE ${schema}.${table} AS TABLE ${table}`);
  }

  return async function restoreDatabase() {
    for (const table of tables) await prisma.$executeRawUnsafe(`DELETE FROM ${table}`);
    // Foreign keys are checked at the end of a statement, so one statement needs no table order.
    const inserts = tables.map(
      (table, index) => `insert${index} AS (INSERT INTO ${table} TABLE ${schema}.${table})`,
    );
    await prisma.$executeRawUnsafe(`WITH ${inserts.join()} SELECT`);
    await prisma.$executeRaw`UPDATE "SyncEpoch" SET id = gen_random_uuid()`;
  };
}
