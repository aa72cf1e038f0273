import assert from 'node:assert/strict';

export async function sendRequest(server, method, url, payload?, accessToken?) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  const reply = await server.inject({ method, url, payload, headers });
  return {
    status: reply.statusCode,
    headers: reply.headers,
    body: reply.body ? reply.json() : null,
  };
}

/** Wraps a sign-up or sign-in reply in a client for that user. */
export function createTestUser(server, { accessToken, refreshToken, profile }) {
  const request = (method, url, body?) => sendRequest(server, method, url, body, accessToken);

  async function requestBody(method, url, body?) {
    const reply = await request(method, url, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    return reply.body;
  }

  const pull = (cursor?) =>
    requestBody('GET', cursor ? `/sync/pull?since=${cursor}` : '/sync/pull');

  /** Pulls the first page from the start and returns its rows of `table`. */
  async function pullRows(table) {
    const { changes } = await pull();
    return changes.filter((change) => change.table === table).map(({ row }) => row);
  }

  /** Pushes `changes` and returns the rejections. */
  async function push(changes, sentAt?) {
    return (await requestBody('POST', '/sync/push', { changes, sentAt })).rejected;
  }

  return {
    id: profile.id,
    profile,
    accessToken,
    refreshToken,
    request,
    pull,
    pullRows,
    pullRow: async (table, id) => (await pullRows(table)).find((row) => row.id === id),
    push,
    pushRow: (table, row) => push([{ table, row }]),
    /** Pushes an edit that writes only the fields in `values`. */
    pushEdit: (table, row, values, updatedAt = '2027-01-14T12:00:00.000Z') =>
      push([{ table, row: { ...row, ...values, updatedAt }, changedFields: Object.keys(values) }]),
  };
}
