import createPlugin from 'fastify-plugin';

/**
 * Ends the connection of each request that is in flight when the server closes. Left alive, it would
 * delay the shutdown until the keep-alive timeout.
 */
export const connectionDrainingPlugin = createPlugin(async (server) => {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
});
