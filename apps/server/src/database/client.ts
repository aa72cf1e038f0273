import { PrismaPg } from '@prisma/adapter-pg';

import { PrismaClient, type Prisma } from '../generated/client';

/** The Prisma client, or the handle of one of its transactions. */
export type Db = Prisma.TransactionClient;

export function createPrismaClient(databaseUrl: string): PrismaClient {
  const adapter = new PrismaPg({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 20_000,
    // The timeout releases the row locks of an instance whose host vanished during a transaction.
    options: '-c timezone=UTC -c jit=off -c idle_in_transaction_session_timeout=60s',
  });
  return new PrismaClient({ adapter, transactionOptions: { maxWait: 20_000, timeout: 60_000 } });
}
