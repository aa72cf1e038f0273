import { authReplySchema } from '@longarc/core/api/auth';
import { pullReplySchema, pushReplySchema, type PushChange } from '@longarc/core/api/sync';
import { LIMITS } from '@longarc/core/limits';
import { parseRow, type Row, type SyncedTable } from '@longarc/core/sync/tables';

import { TEST_LOGIN_PASSWORD } from '../testLogins';

export interface SeedOptions {
  apiUrl: string;
  now: Date;
  timeZone: string;
}

export interface SeedLogin {
  email: string;
  displayName: string;
}

export type SeedUser = Awaited<ReturnType<typeof signUpSeedUser>>;

export class SeedRequestError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Signs up through the API, and returns a client for the new user. */
export async function signUpSeedUser(
  { apiUrl, timeZone }: SeedOptions,
  { email, displayName }: SeedLogin,
) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    accessToken = '',
  ): Promise<unknown> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        authorization: `Bearer ${accessToken}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new SeedRequestError(response.status, `${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  const signUpBody = {
    email,
    displayName,
    password: TEST_LOGIN_PASSWORD,
    country: 'GB',
    ageConfirmed: true,
    timezone: timeZone,
  };
  const { profile, accessToken } = authReplySchema.parse(
    await sendRequest('POST', '/auth/signup', signUpBody),
  );
  const request = (method: string, path: string, body?: unknown) =>
    sendRequest(method, path, body, accessToken);

  async function pushChanges(changes: PushChange[]): Promise<void> {
    for (let start = 0; start < changes.length; start += LIMITS.pushChangeCount) {
      const batch = changes.slice(start, start + LIMITS.pushChangeCount);
      const { rejected } = pushReplySchema.parse(
        await request('POST', '/sync/push', { changes: batch }),
      );
      if (rejected.length > 0)
        throw new Error(`The server rejected seed changes: ${JSON.stringify(rejected)}`);
    }
  }

  async function pullRows<Table extends SyncedTable>(
    table: Table,
    cursor = '',
  ): Promise<Row<Table>[]> {
    const page = pullReplySchema.parse(await request('GET', `/sync/pull?since=${cursor}`));
    const rows = page.changes
      .filter((change) => change.table === table)
      .map(({ row }) => parseRow(table, row));
    return page.hasMore ? [...rows, ...(await pullRows(table, page.cursor))] : rows;
  }

  return { profile, request, pushChanges, pullRows };
}
