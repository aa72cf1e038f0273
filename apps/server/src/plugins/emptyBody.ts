import createPlugin from 'fastify-plugin';

/** Ignores the `Content-Type` that many clients send without a body, which Fastify would refuse. */
export const emptyBodyPlugin = createPlugin(async (server) => {
  server.addHook('onRequest', async ({ headers }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
});
